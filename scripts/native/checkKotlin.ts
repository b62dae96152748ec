import path from "node:path";

import { readSourceFiles } from "./readSourceFiles";
import { runCommand } from "./runCommand";

const CORE_PACKAGE = "app.mantel.clock.core";
const SOURCE_DIRECTORY = "android/app/src/main/java";
const TEST_DIRECTORY = "test/android";

export function checkKotlinStyle(): string[] {
  return runCommand("ktlint", [
    "--editorconfig=android/.editorconfig",
    "--relative",
    `${SOURCE_DIRECTORY}/**/*.kt`,
    `${TEST_DIRECTORY}/*.kt`,
  ]);
}

/** Compiles the package that has no Android imports, at the language version of the app, and runs its tests. */
export function runKotlinTests(outputDirectory: string): string[] {
  const jarFile = path.join(outputDirectory, "tests.jar");
  const coreDirectory = path.join(SOURCE_DIRECTORY, ...CORE_PACKAGE.split("."));
  const compileProblems = runCommand("kotlinc", [
    ...["-language-version", "2.1", "-api-version", "2.1", "-Werror"],
    ...["-include-runtime", "-d", jarFile, coreDirectory, TEST_DIRECTORY],
  ]);
  if (compileProblems.length > 0) {
    return compileProblems;
  }
  const classNames = readSourceFiles(TEST_DIRECTORY, "Test.kt").map(
    (file) => `${CORE_PACKAGE}.${path.basename(file.path, ".kt")}`,
  );
  return runCommand("java", [
    `-Djava.io.tmpdir=${outputDirectory}`,
    "-jar",
    jarFile,
    ...classNames,
  ]);
}
