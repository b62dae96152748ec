/** The design "flip-brass-works" is `brassWorksFace` in src/faces/flip/brassWorks.ts. */
import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Face } from "../../src/faces/defineFace";
import type { Design } from "../../src/models/Design";
import { DESIGNS, getDesign } from "../../src/models/Design";

function getBaseName({ id, collection }: Design): string {
  return id
    .slice(collection.length + 1)
    .replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Relative to src/faces, without an extension. */
export function getFaceModulePath(design: Design): string {
  return `${design.collection}/${getBaseName(design)}`;
}

export function getFaceExportName(design: Design): string {
  return `${getBaseName(design)}Face`;
}

function getFaceFilePath(design: Design): string {
  return resolve(`src/faces/${getFaceModulePath(design)}.ts`);
}

export function hasFaceFile(design: Design): boolean {
  return existsSync(getFaceFilePath(design));
}

/** Loads one face without the rest of the catalogue. */
export async function importFace(design: Design): Promise<Face> {
  const faceModule = (await import(getFaceFilePath(design))) as Record<
    string,
    Face
  >;
  return faceModule[getFaceExportName(design)];
}

/** `filter.design` is a comma-separated list of ids. */
export function selectDesigns(filter: {
  design?: string;
  collection?: string;
}): Design[] {
  const designs = (
    filter.design?.split(",").map((id) => getDesign(id.trim())) ?? DESIGNS
  ).filter(
    (design) =>
      hasFaceFile(design) &&
      (!filter.collection || design.collection === filter.collection),
  );
  if (designs.length === 0) {
    throw new Error(
      `No face matches design "${filter.design ?? "*"}" and collection "${filter.collection ?? "*"}"`,
    );
  }
  return designs;
}
