import path from "node:path";

import type { Document, Element } from "@xmldom/xmldom";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";

import type { SourceFile } from "./readSourceFiles";
import { readSourceFiles } from "./readSourceFiles";

const NAMESPACE = "app.mantel.clock";
const COMPONENT_TAGS = [
  "application",
  "activity",
  "provider",
  "receiver",
  "service",
];
const EXPORTED_COMPONENTS = [".MainActivity", ".standby.StandbyDreamService"];

interface XmlFile extends SourceFile {
  document: Document;
}

function listElements({ document }: XmlFile): Element[] {
  return Array.from(document.getElementsByTagName("*"));
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/** Returns each resource as "type/name". */
function listResources(
  mainDirectory: string,
  xmlFiles: XmlFile[],
): Set<string> {
  const resourceDirectory = path.join(mainDirectory, "res");
  const files = [".xml", ".png"].flatMap((suffix) =>
    readSourceFiles(resourceDirectory, suffix),
  );
  const fileResources = files.map((file) => {
    const { dir, name } = path.parse(file.path);
    return `${path.basename(dir).split("-")[0]}/${name}`;
  });
  // A value that exists only under a qualifier is missing on other devices.
  const valueResources = xmlFiles
    .filter((file) => path.basename(path.dirname(file.path)) === "values")
    .flatMap(listElements)
    .map((element) => `${element.tagName}/${element.getAttribute("name")}`);
  const ids = xmlFiles.flatMap(({ text }) =>
    listMatches(text, /@\+(id)\/(\w+)/g),
  );
  return new Set([...fileResources, ...valueResources, ...ids]);
}

function findMissingResources(
  files: SourceFile[],
  pattern: RegExp,
  resources: Set<string>,
): string[] {
  return files.flatMap((file) =>
    listMatches(file.text, pattern)
      // AppCompat supplies the resources whose names start with abc_.
      .filter(
        (resource) => !resources.has(resource) && !resource.includes("/abc_"),
      )
      .map(
        (resource) =>
          `${file.path} refers to the missing resource ${resource}.`,
      ),
  );
}

/** Returns the qualified name of each top-level declaration. */
function listDeclarations(kotlinFiles: SourceFile[]): Set<string> {
  return new Set(
    kotlinFiles.flatMap(({ text }) => {
      const packageName = /^package (\S+)/m.exec(text)?.[1];
      const declarations = text.matchAll(
        /^(?:(?:const|data|enum|open) )?(?:class|fun|val) (?:<\w+> )?(?:\w+\.)?(\w+)/gm,
      );
      return [...declarations].map(([, name]) => `${packageName}.${name}`);
    }),
  );
}

function findUnresolvedImports(
  file: SourceFile,
  declarations: Set<string>,
): string[] {
  return (
    [...file.text.matchAll(/^import (\S+)/gm)]
      .map(([, name]) => name)
      .filter((name) => name.startsWith(NAMESPACE) && !declarations.has(name))
      // The build generates R, BuildConfig and the specs package.
      .filter((name) => !/\.(R|BuildConfig|specs\.\w+)$/.test(name))
      .map((name) => `${file.path} imports the undeclared ${name}.`)
  );
}

function findManifestProblems(
  element: Element,
  declarations: Set<string>,
): string[] {
  const name = element.getAttribute("android:name") ?? "";
  const problems: string[] = [];
  if (element.tagName === "uses-permission" && name.includes("LOCATION")) {
    problems.push(`The manifest must not request ${name}.`);
  }
  if (
    COMPONENT_TAGS.includes(element.tagName) &&
    name.startsWith(".") &&
    !declarations.has(NAMESPACE + name)
  ) {
    problems.push(`The manifest names the undeclared class ${name}.`);
  }
  if (
    element.getAttribute("android:exported") === "true" &&
    !EXPORTED_COMPONENTS.includes(name)
  ) {
    problems.push(`The manifest must not export ${name}.`);
  }
  return problems;
}

/** Checks the references among the manifest, resources and Kotlin sources in `mainDirectory`. */
export function checkAndroidProject(mainDirectory: string): string[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlFiles: XmlFile[] = [];
  for (const file of readSourceFiles(mainDirectory, ".xml")) {
    try {
      xmlFiles.push({
        ...file,
        document: parser.parseFromString(file.text, "text/xml"),
      });
    } catch (error) {
      return [`${file.path} is not well-formed XML: ${error}`];
    }
  }
  const kotlinFiles = readSourceFiles(mainDirectory, ".kt");
  const resources = listResources(mainDirectory, xmlFiles);
  const declarations = listDeclarations(kotlinFiles);
  return [
    ...findMissingResources(xmlFiles, /["'>]@(\w+)\/([\w.]+)/g, resources),
    ...findMissingResources(
      kotlinFiles,
      /(?<![\w.])R\.(\w+)\.(\w+)/g,
      resources,
    ),
    ...kotlinFiles.flatMap((file) => findUnresolvedImports(file, declarations)),
    ...xmlFiles
      .filter((file) => path.basename(file.path) === "AndroidManifest.xml")
      .flatMap(listElements)
      .flatMap((element) => findManifestProblems(element, declarations)),
  ];
}
