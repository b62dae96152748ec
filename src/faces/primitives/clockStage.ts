/** Positions the parts of a clock that shows its hours and its minutes on two panels of equal size. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import type { Composition, Rect, SceneNode, Size } from "../scene";
import { createRect } from "./geometry";
import { selectLayout } from "./layout";
import type { Stage } from "./stage";
import { createStage } from "./stage";
import { getBoundingRect } from "./surfaceLayout";

export type ClockShape = "square" | "wide" | "tall" | "banner";

type Box = [x: number, y: number, width: number, height: number];

/** Lengths are in the units of `STAGE_SIZES`. */
export interface ClockPlan {
  hours: Box;
  minutes: [x: number, y: number];
  /** Holds the date and the seconds. */
  caption: Box;
  /** Holds hardware that is particular to the design. */
  accessory?: Box;
}

export type ClockPlans = Record<ClockShape, ClockPlan>;

export interface ClockStage extends Stage {
  shape: ClockShape;
  /** True on large square surfaces, where lettering can be finer. */
  isLarge: boolean;
  /** Hours, then minutes. */
  panels: Rect[];
  /** The bounding box of `panels`. */
  display: Rect;
  caption: Rect;
  /** Equal to `caption` when the plan has no accessory. */
  accessory: Rect;
}

const STAGE_SIZES: Record<ClockShape, Size> = {
  square: { width: 170, height: 170 },
  wide: { width: 364, height: 170 },
  tall: { width: 170, height: 340 },
  banner: { width: 480, height: 130 },
};
const MIN_BANNER_ASPECT_RATIO = 3;

function selectShape(size: Size): ClockShape {
  if (size.width / size.height >= MIN_BANNER_ASPECT_RATIO) {
    return "banner";
  }
  const layout = selectLayout(size);
  return layout === "wide" || layout === "tall" ? layout : "square";
}

function buildClockStage(plans: ClockPlans, size: Size): ClockStage {
  const shape = selectShape(size);
  const { hours, minutes, caption, accessory = caption } = plans[shape];
  const panels = [
    createRect(...hours),
    createRect(...minutes, hours[2], hours[3]),
  ];
  return {
    ...createStage(size, STAGE_SIZES[shape].width, STAGE_SIZES[shape].height),
    shape,
    isLarge: selectLayout(size) === "large",
    panels,
    display: getBoundingRect(panels),
    caption: createRect(...caption),
    accessory: createRect(...accessory),
  };
}

export const createClockStage = memoizeLatest(buildClockStage);

/** `drawPicture` fills `bounds`, which contain the box from (0, 0) to (200, 420). */
export function composeStillPicture(
  size: Size,
  drawPicture: (bounds: Rect) => SceneNode[],
): Composition {
  const stage = createStage(size, 200, 420);
  return {
    layers: [
      stage.createBackground("picture", () => drawPicture(stage.bounds)),
    ],
  };
}
