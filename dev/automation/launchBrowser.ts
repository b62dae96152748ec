import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { Browser } from "playwright-core";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      )
      .find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error("No chromium on PATH. Install it or set CHROMIUM_PATH.");
  }
  return executablePath;
}

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Skia needs WebGL, which a machine without a GPU provides in software.
    args: ["--enable-unsafe-swiftshader", ...extraArguments],
  });
}
