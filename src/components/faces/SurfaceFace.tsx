import type { FaceInput } from "../../faces/FaceInput";
import { getSurfaceVariant } from "../../faces/getSurfaceVariant";
import type { Size } from "../../faces/scene";
import { SURFACE_SIZES } from "../../models/Surface";
import { FaceThumbnail } from "../../rendering/FaceThumbnail";
import { LiveFace } from "../../rendering/LiveFace";
import { FaceFrame } from "./FaceFrame";
import { LockBackdrop } from "./LockBackdrop";

/** Fraction of the backdrop's width that a lock-screen face takes. */
const LOCK_FACE_FRACTION = 0.8;

interface SurfaceFaceProps {
  input: FaceInput;
  /** The face scales to fit inside these bounds. A lock-screen backdrop fills them. */
  bounds: Size;
  /** Animates the face. Without this it is a still image. */
  motion?: { isRunning: boolean; clockOffsetMs: number };
}

/** A face in the shape of `input.surface`. */
export function SurfaceFace({ input, bounds, motion }: SurfaceFaceProps) {
  const size = SURFACE_SIZES[input.surface];
  const isLock = input.surface === "lock";
  const scale =
    Math.min(bounds.width / size.width, bounds.height / size.height) *
    (isLock ? LOCK_FACE_FRACTION : 1);
  const faceProps = {
    input,
    size,
    variant: getSurfaceVariant(input.surface),
    displayWidth: size.width * scale,
  };
  const face = motion ? (
    <LiveFace {...faceProps} {...motion} />
  ) : (
    <FaceThumbnail {...faceProps} />
  );

  return isLock ? (
    <FaceFrame scale={Math.min(1, bounds.width / size.width)}>
      <LockBackdrop {...bounds}>{face}</LockBackdrop>
    </FaceFrame>
  ) : (
    <FaceFrame scale={scale}>{face}</FaceFrame>
  );
}
