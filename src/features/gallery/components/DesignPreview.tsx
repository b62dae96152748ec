import type { ComponentProps } from "react";
import { useMemo } from "react";

import { SurfaceFace } from "../../../components/faces/SurfaceFace";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import type { PreviewContext } from "../services/previewInput";
import { createPreviewInput } from "../services/previewInput";

interface DesignPreviewProps extends Omit<
  ComponentProps<typeof SurfaceFace>,
  "input"
> {
  design: Design;
  surface: Surface;
  context: PreviewContext;
}

export function DesignPreview({
  design,
  surface,
  context,
  ...faceProps
}: DesignPreviewProps) {
  const input = useMemo(
    () => createPreviewInput(design, surface, context),
    [design, surface, context],
  );
  return <SurfaceFace input={input} {...faceProps} />;
}
