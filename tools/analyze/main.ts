import { resolve } from "node:path";
import { loadFaceModels } from "@facewise/face/node";
import { analyzePhoto } from "./analyze-photo";

const photoPaths = process.argv.slice(2);
if (photoPaths.length === 0) {
  console.error("Usage: npm run -s analyze -- PHOTO...");
  process.exit(2);
}

// npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();
const models = await loadFaceModels();
for (const photoPath of photoPaths) {
  const startTime = performance.now();
  const result = await analyzePhoto(resolve(callerDirectory, photoPath), models);
  const durationMs = Math.round(performance.now() - startTime);
  console.log(JSON.stringify({ photoPath, ...result, durationMs }));
}
