/** A two-deck passenger steamer. */
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { markEmissive, markFloodlit } from "../scene/grading";
import { createCornerShading, createRoundShading } from "./shading";
import { drawStringLights } from "./streetLife";

export interface SteamerLivery {
  hullColour: Colour;
  funnelColour: Colour;
  stripeColour: Colour;
}

const PAINTWORK = "#FBF9F2";

/** It is 80 units long at `scale` 1 and heads left, with its waterline at `position`. */
export function drawSteamer(
  position: Point,
  scale: number,
  { hullColour, funnelColour, stripeColour }: SteamerLivery,
): SceneNode {
  const windows = "M-26-9.6H32M-15-16.2H24M-22.5-21.4h8";
  const dash = [2.2, 1.2];
  return translateNodes(
    position,
    [
      fillPath("M-37 0h74l-5 5h-62Z", "#14284440"),
      strokePath("M-25-12v-24M22-19l1-13", "#E8DCC0", 0.6),
      markFloodlit([
        fillPath(
          "M-3-19l1.2-12h7L6-19Z",
          createRoundShading(funnelColour, 1.5, 4.5),
        ),
        strokePath("M-1.8-30.4h7", "#22242E", 2),
        strokePath("M-2.2-26.4h7.6", stripeColour, 1.8),
        fillPath(
          "M-29-5v-8h7l-2-11h11v4.6h39V-13h9v8Z",
          createCornerShading(PAINTWORK, 27, 0.18),
        ),
        fillPath("M-41-9.6Q-24-5.4 0-5.6L39-6.4Q39-2 35 0h-71Z", hullColour),
        strokePath("M-31-13H37M-21-19.4H31M-25-24h13", stripeColour, 0.9),
        strokePath("M-39-6.6Q-22-3.6 0-3.8l38-.6", stripeColour, 0.9),
      ]),
      strokePath(windows, "#2E4660", 3, { dash }),
      markEmissive([
        strokePath(windows, "#FFB84E", 3, { dash }),
        strokePath("M-26 3H32M-20 6H26", "#FFC86A70", 1, { dash: [4, 3] }),
      ]),
      strokePath("M-10-20.8h4M10-20.8h9", "#F0742A", 1.7, {
        cap: "round",
        dash: [4, 3],
      }),
      strokePath("M-36.4-.7h72", "#22242E", 1.5),
      strokePath("M-42 .6q6-2 12 0H52M30 2.8h30", "#FFFFFFB0", 0.9, {
        cap: "round",
        dash: [14, 2, 6, 3],
      }),
      drawStringLights("M-41-10-25-36 23-32 38-8", 3.6, 0.8),
    ],
    scale,
  );
}
