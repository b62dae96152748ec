import designs from "../data/designs.json";
import type { Surface } from "./Surface";

export const COLLECTIONS = [
  "flip",
  "nixie",
  "analog",
  "digital",
  "calendar",
  "city",
  "goal",
  "gauge",
] as const;

export type Collection = (typeof COLLECTIONS)[number];

export interface Design {
  /** Stored in users' data, so it never changes. */
  id: string;
  collection: Collection;
  name: string;
  surfaces: Surface[];
  freeSurfaces: Surface[];
  supportsSeconds: boolean;
  cityId?: string;
  version: number;
}

export const DESIGNS = designs as Design[];

const DESIGNS_BY_ID = new Map(DESIGNS.map((design) => [design.id, design]));
const BIN_DESIGN_IDS = ["goal-bin-day", "goal-kerbside"];

export function findDesign(designId: string): Design | undefined {
  return DESIGNS_BY_ID.get(designId);
}

export function getDesign(designId: string): Design {
  const design = findDesign(designId);
  if (!design) {
    throw new Error(`Unknown designId "${designId}"`);
  }
  return design;
}

export function getFreeDefaultDesign(surface: Surface): Design {
  return getDesign(surface === "lock" ? "flip-hinge" : "flip-classic");
}

/** Returns the free default when `designId` is unknown or does not support `surface`. */
export function resolveDesign(designId: string, surface: Surface): Design {
  const design = findDesign(designId);
  return design?.surfaces.includes(surface)
    ? design
    : getFreeDefaultDesign(surface);
}

/** Bin designs belong to the goal collection but show a bin schedule. */
export function isBinDesign(design: Design): boolean {
  return BIN_DESIGN_IDS.includes(design.id);
}
