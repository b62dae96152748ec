import type { FaceInput } from "./FaceInput";
import { describeFace } from "./faceText";
import type {
  Composition,
  FallbackColours,
  Scene,
  Size,
  Variant,
} from "./scene";

export type Face = (input: FaceInput, size: Size, variant: Variant) => Scene;

type Compose = (input: FaceInput, size: Size) => Composition;

export interface FaceDefinition {
  /** Shown with the system's clock text when a timeline runs out. A light background also inverts red night mode. */
  fallbackColours: FallbackColours;
  /** Omitted by designs for the lock screen only. */
  composeColour?: Compose;
  /** White with alpha, and no background. */
  composeLock: Compose;
  /** Shows no time. */
  composeWallpaper: Compose;
}

export function defineFace(definition: FaceDefinition): Face {
  const composers: Record<Variant, Compose> = {
    colour: definition.composeColour ?? definition.composeLock,
    lock: definition.composeLock,
    wallpaper: definition.composeWallpaper,
  };
  return (input, size, variant) => ({
    ...composers[variant](input, size),
    ...describeFace(input),
    fallbackColours: definition.fallbackColours,
  });
}
