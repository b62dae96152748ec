import { fileURLToPath } from "node:url";

import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";
import { defineConfig } from "vite";

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

/** The libraries ship their browser code in `.web` files. */
const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js", ".jsx", ".json"].flatMap(
  (extension) => [`.web${extension}`, extension],
);

/** Runs the worklets plugin, as Metro does, over source and dependencies that may hold a worklet. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\// },
      code: /["']worklet["']|react-native-(reanimated|gesture-handler)["']/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith(".ts")
            ? ["typescript"]
            : ["typescript", "jsx"],
        },
        plugins: [
          ["react-native-worklets/plugin", { disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
    },
  },
};

const deviceLinkPlugin: Plugin = {
  name: "device-link",
  configureServer(server) {
    const { printUrls } = server;
    server.printUrls = () => {
      printUrls();
      server.config.logger.info(
        `  ➜  Widgets: ${server.resolvedUrls?.local[0]}device.html`,
      );
    };
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath("."),
  plugins: [workletsPlugin, deviceLinkPlugin],
  define: {
    global: "globalThis",
    __DEV__: JSON.stringify(mode === "development"),
    "process.env.JEST_WORKER_ID": "undefined",
  },
  oxc: { jsx: { runtime: "automatic" } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { ".js": "jsx" },
      transform: { jsx: { runtime: "automatic" } },
    },
  },
  build: {
    outDir: resolvePath("../dist/preview"),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolvePath("index.html"), resolvePath("device.html")],
      moduleTypes: { ".js": "jsx" },
    },
  },
}));
