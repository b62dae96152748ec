/** Builds the release bundle of each phone, and fails if it is too large or holds development code. */
import {
  buildReleaseBundle,
  MAX_BYTECODE_BYTES,
  PLATFORMS,
} from "./lib/buildReleaseBundle";

for (const platform of PLATFORMS) {
  const { bytecodeBytes, sourcePaths } = buildReleaseBundle(platform);
  const problems = sourcePaths
    .filter((path) => /^(dev|test|scripts)\//.test(path))
    .map((path) => `contains ${path}`);
  if (!sourcePaths.includes("src/app/App.tsx")) {
    problems.push("has a source map that does not list src/app/App.tsx");
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`is over the budget of ${MAX_BYTECODE_BYTES} bytes`);
  }
  console.log(
    `${problems.length === 0 ? "PASS" : "FAIL"} ${platform}: ${bytecodeBytes} bytes of Hermes bytecode`,
  );
  for (const problem of problems) {
    console.log(`  The bundle ${problem}`);
    process.exitCode = 1;
  }
}
