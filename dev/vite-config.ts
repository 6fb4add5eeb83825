import { transformAsync } from "@babel/core";
import { fileURLToPath } from "node:url";
import type { InlineConfig, Plugin } from "vite";

// `.web.js` selects the browser files that libraries publish. The app has none.
const EXTENSIONS = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];

/** Applies the worklets Babel plugin, as Metro does. Reanimated's hooks throw without it. */
const workletsPlugin: Plugin = {
  name: "worklets",
  transform: {
    filter: {
      id: /(mobile\/src|react-native-actions-sheet\/dist)\//,
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx", "typescript"] },
        plugins: ["react-native-worklets/plugin"],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createViteConfig(port: number, serverUrl: string): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL("browser", import.meta.url)),
    publicDir: fileURLToPath(new URL("../node_modules/@litertjs/core/wasm", import.meta.url)),
    server: { port, strictPort: true, warmup: { clientFiles: ["./start-app.tsx"] } },
    plugins: [workletsPlugin],
    define: {
      __DEV__: true,
      global: "globalThis",
      "import.meta.env.SERVER_URL": JSON.stringify(serverUrl),
    },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        plugins: [workletsPlugin],
        moduleTypes: { ".js": "jsx" },
      },
    },
  };
}
