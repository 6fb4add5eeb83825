/** Starts the dev server and the browser preview. PREVIEW_PORT and SERVER_PORT move them. */
import { createServer } from "vite";
import { createViteConfig } from "./vite-config";
import { startDevServer } from "./server/dev-server";

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const serverPort = Number(process.env.SERVER_PORT ?? 3000);

const { url: serverUrl } = await startDevServer({
  port: serverPort,
  databaseUrl: process.env.DATABASE_URL,
});
const preview = await createServer(createViteConfig(previewPort, serverUrl));
await preview.listen();

console.log(`App:    http://localhost:${previewPort}`);
console.log(`Server: ${serverUrl}`);
