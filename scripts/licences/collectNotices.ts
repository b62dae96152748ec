import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename, dirname, join, resolve } from "node:path";

import type { Notice } from "./notices";

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const FONT_LICENCE_DIRECTORY = "assets/licences";
/** Development dependencies whose data is copied into the app. */
const DATA_PACKAGES = ["@vvo/tzdb"];
/** Dependencies of libraries that run only while the app is built. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-|jest-|metro-(?!runtime)|(commander|find-up|glob|hermes-compiler|plist|tinyglobby|yargs)$)/;
const FONT_ACRONYMS = /\b(dseg|eb|ibm)\b|\b[a-z]/g;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
}

function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = join(fromDirectory, "node_modules", name);
  if (existsSync(directory)) {
    return directory;
  }
  if (dirname(fromDirectory) === fromDirectory) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, dirname(fromDirectory));
}

function readPackageNotice(name: string, directory: string): Notice {
  const licence = readManifest(directory).license ?? "See text";
  const fileName = readdirSync(directory).find((entry) =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readFileSync(join(directory, fileName), "utf8")
    : `Used under the ${licence} licence (https://spdx.org/licenses/${licence}.html).`;
  return { name, licence, text };
}

/** Returns a notice for each runtime dependency, direct or transitive. */
export function collectLibraryNotices(): Notice[] {
  const notices = new Map<string, Notice>();

  function visitPackage(name: string, fromDirectory: string) {
    if (notices.has(name) || BUILD_TOOLS.test(name)) {
      return;
    }
    const directory = findPackageDirectory(name, fromDirectory);
    notices.set(name, readPackageNotice(name, directory));
    for (const dependency of Object.keys(
      readManifest(directory).dependencies ?? {},
    )) {
      visitPackage(dependency, directory);
    }
  }

  for (const name of [
    ...Object.keys(readManifest(".").dependencies ?? {}),
    ...DATA_PACKAGES,
  ]) {
    visitPackage(name, resolve("."));
  }
  return [...notices.values()];
}

export function collectFontNotices(): Notice[] {
  return readdirSync(FONT_LICENCE_DIRECTORY).map((fileName) => {
    const text = readFileSync(join(FONT_LICENCE_DIRECTORY, fileName), "utf8");
    return {
      name: basename(fileName, ".txt")
        .replaceAll("-", " ")
        .replace(FONT_ACRONYMS, (letters) => letters.toUpperCase()),
      licence: text.includes("Apache License") ? "Apache-2.0" : "OFL-1.1",
      text,
    };
  });
}
