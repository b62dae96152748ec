import { getFreeDefaultDesign } from "../models/Design";
import type { FaceInput } from "./FaceInput";
import { FACE_REGISTRY } from "./faceRegistry";
import type { Scene, Size, Variant } from "./scene";

export { getSurfaceVariant } from "./getSurfaceVariant";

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
