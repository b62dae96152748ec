import path from "node:path";

import {
  findKotlinMismatches,
  findObjectiveCMismatches,
} from "./findSpecMismatches";
import { readSourceFiles } from "./readSourceFiles";
import { runCommand } from "./runCommand";

const SPEC_DIRECTORY = "src/core/platform/native";

function runCodegen(platform: string, outputDirectory: string): string[] {
  const schemaFile = path.join(outputDirectory, `${platform}.json`);
  return [
    ...runCommand(process.execPath, [
      "node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js",
      ...["--platform", platform, schemaFile, SPEC_DIRECTORY],
    ]),
    ...runCommand(process.execPath, [
      "node_modules/react-native/scripts/generate-specs-cli.js",
      ...["--platform", platform, "--schemaPath", schemaFile],
      ...[
        "--libraryName",
        "MantelSpec",
        "--outputDir",
        path.join(outputDirectory, platform),
      ],
    ]),
  ];
}

function readTexts(directory: string, suffix: string): string[] {
  return readSourceFiles(directory, suffix).map(({ text }) => text);
}

/** Runs React Native's codegen and matches each signature that it emits to an implementation. */
export function checkTurboModules(outputDirectory: string): string[] {
  const codegenProblems = ["android", "ios"].flatMap((platform) =>
    runCodegen(platform, outputDirectory),
  );
  if (codegenProblems.length > 0) {
    return codegenProblems;
  }
  const javaSpecs = readTexts(
    path.join(outputDirectory, "android"),
    "Spec.java",
  );
  const [header] = readTexts(path.join(outputDirectory, "ios"), "MantelSpec.h");
  if (javaSpecs.length === 0 || !header) {
    return [`Codegen found no spec in ${SPEC_DIRECTORY}.`];
  }
  const kotlinSources = readTexts("android/app/src/main/java", ".kt");
  return [
    ...javaSpecs.flatMap((javaSpec) =>
      findKotlinMismatches(javaSpec, kotlinSources),
    ),
    ...findObjectiveCMismatches(header, readTexts("ios/Mantel", ".mm")),
  ];
}
