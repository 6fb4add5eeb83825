// Lets a render thread import TypeScript. On Node.js 20, `--import tsx` skips worker threads.
import { register } from "tsx/esm/api";

register();
