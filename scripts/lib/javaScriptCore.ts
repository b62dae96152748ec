/** Runs the widget script in `jsc` with the JIT off, as an iOS extension does. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { TimelineRequest } from "../../src/faces/timeline";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";
import { bundleWidgetScripts } from "./bundleWidgetScripts";

export interface WidgetRun {
  timelineJson: string;
  /** Loading the script and building the timeline. */
  durationMs: number;
  /** Over a script that makes one zone lookup. */
  peakBytes: number;
}

/** `snapshot` has the same design on every surface. */
export type RunWidgetScript = (
  snapshot: WidgetSnapshot,
  request: TimelineRequest,
) => WidgetRun;

const BASELINE_SOURCE = `
  new Intl.DateTimeFormat("en-US", { timeZone: "Europe/London", timeZoneName: "longOffset" }).format(0);
  print(MemoryFootprint().peak);`;
const DRIVER_SOURCE = `
  const [scriptPath, snapshotJson, requestJson] = arguments;
  const startSeconds = preciseTime();
  load(scriptPath);
  const timelineJson = MantelWidget.createTimelineJson(snapshotJson, requestJson, null);
  print(1000 * (preciseTime() - startSeconds));
  print(MemoryFootprint().peak);
  print(timelineJson);`;

/** Builds the scripts in a temporary directory for the duration of `callback`. */
export async function withWidgetScript<Result>(
  callback: (run: RunWidgetScript) => Result,
): Promise<Result> {
  const directory = mkdtempSync(join(tmpdir(), "mantel-widget-"));

  function runSource(source: string, ...scriptArguments: string[]): string[] {
    const sourcePath = join(directory, "driver.js");
    writeFileSync(sourcePath, source);
    // On Linux a process's peak memory starts at its parent's size, so a shell forks jsc rather than Node.
    return execFileSync(
      "sh",
      [
        "-c",
        'jsc "$@"; exit $?',
        "sh",
        "--useJIT=false",
        sourcePath,
        "--",
        ...scriptArguments,
      ],
      { encoding: "utf8", maxBuffer: 16_000_000 },
    ).split("\n");
  }

  try {
    const scriptIndex = await bundleWidgetScripts(directory);
    const baselineBytes = Number(runSource(BASELINE_SOURCE)[0]);
    return callback((snapshot, request) => {
      const scriptPath = join(
        directory,
        scriptIndex[snapshot.assignments[0].designId],
      );
      const [durationMs, peakBytes, timelineJson] = runSource(
        DRIVER_SOURCE,
        scriptPath,
        JSON.stringify(snapshot),
        JSON.stringify(request),
      );
      return {
        timelineJson,
        durationMs: Number(durationMs),
        peakBytes: Number(peakBytes) - baselineBytes,
      };
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
