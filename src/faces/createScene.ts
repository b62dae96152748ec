import { getFreeDefaultDesign } from "../models/Design";
import type { FaceInput } from "./FaceInput";
import { FACE_REGISTRY } from "./faceRegistry";
import type { Scene, Size, Variant } from "./scene";

/** A widget script registers only a few faces, and draws the free default for any other. */
export function createScene(
  input: FaceInput,
  size: Size,
  variant: Variant,
): Scene {
  const getFace =
    FACE_REGISTRY[input.designId] ??
    FACE_REGISTRY[getFreeDefaultDesign(input.surface).id];
  return getFace()(input, size, variant);
}
