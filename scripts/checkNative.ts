/** Checks the native projects without either SDK. Expects ktlint, kotlinc, java and jsc on PATH. */
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runScript } from "./lib/runScript";
import { checkAndroidProject } from "./native/checkAndroidProject";
import { checkIos } from "./native/checkIos";
import { checkKotlinStyle, runKotlinTests } from "./native/checkKotlin";
import { checkTurboModules } from "./native/checkTurboModules";
import { checkWidgetScript } from "./native/checkWidgetScript";

type Check = (outputDirectory: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  "TurboModule implementations": checkTurboModules,
  "Android manifest and resources": () =>
    checkAndroidProject("android/app/src/main"),
  "Kotlin syntax and style": checkKotlinStyle,
  "Kotlin tests": runKotlinTests,
  "iOS project": () => checkIos(),
  "Widget script in JavaScriptCore": checkWidgetScript,
};

async function runChecks(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "mantel-native-"));
  try {
    for (const [name, check] of Object.entries(CHECKS)) {
      const problems = await check(outputDirectory);
      console.log(`${problems.length === 0 ? "PASS" : "FAIL"} ${name}`);
      for (const problem of problems) {
        console.log(`  ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

runScript(runChecks);
