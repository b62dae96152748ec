import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join, relative } from "node:path";

export const PLATFORMS = ["ios", "android"] as const;
export const MAX_BYTECODE_BYTES = 7_000_000;

export interface ReleaseBundle {
  bytecodeBytes: number;
  /** Relative to the project's root. */
  sourcePaths: string[];
}

/** React Native pins the compiler that matches its Hermes, as its own dependency. */
function getHermesCompilerPath(): string {
  const binaryDirectory =
    process.platform === "darwin" ? "osx-bin" : "linux64-bin";
  return join(
    dirname(require.resolve("hermes-compiler/package.json")),
    "hermesc",
    binaryDirectory,
    "hermesc",
  );
}

/** Bundles with Metro and compiles with hermesc into dist/, with the flags of a store build. */
export function buildReleaseBundle(
  platform: (typeof PLATFORMS)[number],
): ReleaseBundle {
  const directory = join("dist", platform);
  const [bundlePath, sourceMapPath, bytecodePath] = ["js", "js.map", "hbc"].map(
    (extension) => join(directory, `index.${extension}`),
  );
  mkdirSync(directory, { recursive: true });
  const metroArguments =
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js`.split(
      " ",
    );
  execFileSync("npx", [
    ...metroArguments,
    "--bundle-output",
    bundlePath,
    "--sourcemap-output",
    sourceMapPath,
  ]);
  execFileSync(getHermesCompilerPath(), [
    "-w",
    "-O",
    "-emit-binary",
    "-output-source-map",
    "-out",
    bytecodePath,
    bundlePath,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as {
    sources: string[];
  };
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: sources.map((source) => relative(".", source)),
  };
}
