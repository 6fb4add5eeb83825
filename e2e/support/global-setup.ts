import { startEnvironment } from "./environment";

export default async function setUpEnvironment() {
  const { databaseUrl, stop } = await startEnvironment();
  process.env.E2E_DATABASE_URL = databaseUrl;
  return stop;
}
