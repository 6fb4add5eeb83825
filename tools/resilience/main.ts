/** Kills workers and restarts PostgreSQL under a running server. Each scenario has its own cluster. */
import { withLocalDeployment } from "../../dev/server/processes/local-deployment";
import { SCENARIOS } from "./scenarios";
import { startTemporaryCluster } from "./temporary-cluster";

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  const cluster = await startTemporaryCluster();
  // The cluster runs in a session of its own, so Ctrl+C does not reach it.
  const exitOnInterrupt = () => void cluster.destroy().finally(() => process.exit(130));
  process.once("SIGINT", exitOnInterrupt);
  try {
    const outcome = await withLocalDeployment(cluster.databaseUrl, (deployment) =>
      runScenario(deployment, cluster),
    );
    console.log(`PASS ${name}: ${outcome}`);
  } catch (error) {
    console.error(`FAIL ${name}:`, error);
    process.exitCode = 1;
  } finally {
    process.off("SIGINT", exitOnInterrupt);
    await cluster.destroy();
  }
}
