import { createContext, useContext } from "react";

import type { Renderer } from "./createRenderer";

export const RendererContext = createContext<Renderer | null>(null);

export function useRenderer(): Renderer {
  const renderer = useContext(RendererContext);
  if (!renderer) {
    throw new Error("useRenderer requires a RendererContext provider");
  }
  return renderer;
}
