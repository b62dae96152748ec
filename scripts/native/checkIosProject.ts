import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "@bacons/xcode/json";

/** The fields that the checks read, from any kind of object in project.pbxproj. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  outputPaths?: string[];
}

export interface XcodeProject {
  objects: Record<string, ProjectObject>;
  /** Paths from the repository's root, by the id of their file reference. */
  filePaths: Map<string, string>;
}

export const APP_TARGET = "Mantel";
export const WIDGET_TARGET = "MantelWidgets";

const PROJECT_FILE = "ios/Mantel.xcodeproj/project.pbxproj";
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

export function readXcodeProject(): XcodeProject {
  const parsed = parse(readFileSync(PROJECT_FILE, "utf8"));
  const objects = parsed.objects as unknown as XcodeProject["objects"];
  const filePaths = new Map<string, string>();

  function collectFilePaths(id: string, directory: string): void {
    const object = objects[id];
    if (object?.sourceTree !== "<group>") {
      return;
    }
    const objectPath = path.posix.join(directory, object.path ?? "");
    if (object.isa === "PBXFileReference") {
      filePaths.set(id, objectPath);
    }
    object.children?.forEach((child) => collectFilePaths(child, objectPath));
  }

  collectFilePaths(objects[parsed.rootObject ?? ""].mainGroup ?? "", "ios");
  return { objects, filePaths };
}

function findTarget({ objects }: XcodeProject, targetName: string) {
  return Object.values(objects).find(
    ({ isa, name }) => isa === "PBXNativeTarget" && name === targetName,
  );
}

function getPhases(project: XcodeProject, targetName: string, isa: string) {
  return (findTarget(project, targetName)?.buildPhases ?? [])
    .map((id) => project.objects[id])
    .filter((phase) => phase?.isa === isa);
}

/** Returns the paths of the files in a target's build phases of the kind `isa`. */
export function getPhaseFiles(
  project: XcodeProject,
  targetName: string,
  isa: string,
): string[] {
  return getPhases(project, targetName, isa)
    .flatMap((phase) => phase.files ?? [])
    .map((id) => project.objects[id]?.fileRef ?? "")
    .map((id) => project.filePaths.get(id) ?? project.objects[id]?.path ?? id);
}

function checkReferences({ objects, filePaths }: XcodeProject): string[] {
  const referencedIds = new Set(
    JSON.stringify(objects).match(OBJECT_ID_PATTERN),
  );
  return [
    ...[...referencedIds]
      .filter((id) => !objects[id])
      .map((id) => `object ${id} is referenced but not defined.`),
    ...[...filePaths.values()]
      .filter((file) => !file.startsWith("ios/Pods/") && !existsSync(file))
      .map((file) => `${file} does not exist.`),
  ];
}

function checkSources(
  project: XcodeProject,
  targetName: string,
  sourceFiles: string[],
): string[] {
  const expected = sourceFiles.filter((file) =>
    [targetName, "Shared"].includes(file.split("/")[1]),
  );
  const actual = getPhaseFiles(project, targetName, "PBXSourcesBuildPhase");
  return [
    ...expected
      .filter((file) => !actual.includes(file))
      .map((file) => `${targetName} does not compile ${file}.`),
    ...actual
      .filter((file) => !expected.includes(file))
      .map((file) => `${targetName} must not compile ${file}.`),
  ];
}

function checkExtension(project: XcodeProject): string[] {
  const { objects } = project;
  const problems: string[] = [];
  const dependencyNames = findTarget(project, APP_TARGET)?.dependencies?.map(
    (id) => objects[objects[id]?.target ?? ""]?.name,
  );
  if (!dependencyNames?.includes(WIDGET_TARGET)) {
    problems.push(`${APP_TARGET} does not depend on ${WIDGET_TARGET}.`);
  }
  const embedded = getPhaseFiles(project, APP_TARGET, "PBXCopyFilesBuildPhase");
  if (!embedded.includes(`${WIDGET_TARGET}.appex`)) {
    problems.push(`${APP_TARGET} does not embed ${WIDGET_TARGET}.appex.`);
  }
  const scriptOutputs = getPhases(
    project,
    WIDGET_TARGET,
    "PBXShellScriptBuildPhase",
  ).flatMap((phase) => phase.outputPaths ?? []);
  if (!scriptOutputs.some((file) => file.endsWith("/WidgetScripts"))) {
    problems.push(`no build phase of ${WIDGET_TARGET} outputs WidgetScripts.`);
  }
  return problems;
}

/** Returns the project's broken references, and its differences from `sourceFiles`. */
export function checkXcodeProject(
  project: XcodeProject,
  sourceFiles: string[],
): string[] {
  return [
    ...checkReferences(project),
    ...checkSources(project, APP_TARGET, sourceFiles),
    ...checkSources(project, WIDGET_TARGET, sourceFiles),
    ...checkExtension(project),
  ].map((problem) => `${PROJECT_FILE}: ${problem}`);
}
