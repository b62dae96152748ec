import type { Surface } from "../models/Surface";
import type { Variant } from "./scene";

export function getSurfaceVariant(surface: Surface): Variant {
  return surface === "lock" ? "lock" : "colour";
}
