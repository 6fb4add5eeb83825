// The forward-backward algorithm on a cyclic chain with Gaussian transitions between states.

/** Positive weights, one per state, in any scale. */
type Weights = readonly number[];

const KERNEL_RADIUS_SIGMAS = 3;
/** A cycle has no first node, so each pass overlaps its start by this many nodes. */
const OVERLAP_NODE_COUNT = 24;

/**
 * Returns the posterior mean state index of each node. `likelihoods[node][state]` must be
 * positive. `transitionSigma` is the standard deviation of the state change between neighbours.
 */
export function computeMeanStates(
  likelihoods: readonly Weights[],
  transitionSigma: number,
): number[] {
  const radius = Math.ceil(KERNEL_RADIUS_SIGMAS * transitionSigma);
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / transitionSigma) ** 2),
  );
  const forwardMessages = passMessages(likelihoods, kernel);
  const backwardMessages = passMessages([...likelihoods].reverse(), kernel).reverse();

  return likelihoods.map((likelihood, node) => {
    const neighborWeights = combineWeights(forwardMessages[node], backwardMessages[node]);
    const posterior = combineWeights(likelihood, neighborWeights);
    return posterior.reduce((mean, probability, state) => mean + probability * state, 0);
  });
}

/** Returns, for each node, the weights of its states given the nodes before it. */
function passMessages(likelihoods: readonly Weights[], kernel: Weights): Weights[] {
  const nodeCount = likelihoods.length;
  const messages: Weights[] = [likelihoods[0].map(() => 1)];
  for (let step = 0; step < nodeCount + OVERLAP_NODE_COUNT; step++) {
    const node = step % nodeCount;
    const belief = combineWeights(messages[node], likelihoods[node]);
    messages[(node + 1) % nodeCount] = convolveWeights(belief, kernel);
  }
  return messages;
}

/** Returns the elementwise product, normalized to a sum of 1. */
function combineWeights(first: Weights, second: Weights): Weights {
  const products = first.map((weight, state) => weight * second[state]);
  const total = products.reduce((sum, product) => sum + product);
  return products.map((product) => product / total);
}

function convolveWeights(weights: Weights, kernel: Weights): Weights {
  const radius = (kernel.length - 1) / 2;
  return weights.map((_, state) => {
    const lastSource = Math.min(state + radius, weights.length - 1);
    let sum = 0;
    for (let source = Math.max(state - radius, 0); source <= lastSource; source++) {
      sum += weights[source] * kernel[source - state + radius];
    }
    return sum;
  });
}
