import { readdirSync } from "node:fs";

import { checkBundles } from "./checkIosBundles";
import {
  APP_TARGET,
  checkXcodeProject,
  readXcodeProject,
  WIDGET_TARGET,
} from "./checkIosProject";
import { checkSwiftSyntax } from "./checkIosSwift";

function listSourceFiles(): string[] {
  return [APP_TARGET, WIDGET_TARGET, "Shared"]
    .flatMap((directory) =>
      readdirSync(`ios/${directory}`, {
        encoding: "utf8",
        recursive: true,
      }).map((file) => `ios/${directory}/${file}`),
    )
    .filter((file) => /\.(swift|mm)$/.test(file));
}

/** Returns the problems in ios/ that can be found without Xcode. Run it from the repository's root. */
export async function checkIos(): Promise<string[]> {
  const sourceFiles = listSourceFiles();
  const swiftFiles = sourceFiles.filter((file) => file.endsWith(".swift"));
  const project = readXcodeProject();
  return [
    ...(await checkSwiftSyntax(swiftFiles)),
    ...checkXcodeProject(project, sourceFiles),
    ...checkBundles(project),
  ];
}
