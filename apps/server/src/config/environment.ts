import type * as z from "zod";

export type Environment = Record<string, string | undefined>;

/** Its message names each invalid variable, and never contains a secret. */
export class ConfigError extends Error {
  override readonly name = "ConfigError";
}

/** Parses `environment` with `schema`, or throws `ConfigError`. An empty variable counts as unset. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is not set" : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(problems.join("; "));
}
