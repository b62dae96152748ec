/** Positions the parts of a clock that shows its hours and its minutes on two panels of equal size. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import { createRect, getBoundingRect } from "../primitives/geometry";
import { selectLayout } from "../primitives/layout";
import type { Stage } from "../primitives/stage";
import { createStage } from "../primitives/stage";
import type { Rect, Size } from "../scene";

type PanelShape = "square" | "wide" | "tall" | "banner";

type Box = [x: number, y: number, width: number, height: number];

/** Lengths are in the units of `STAGE_SIZES`. */
interface PanelPlan {
  hours: Box;
  minutes: [x: number, y: number];
  /** Holds the date and the seconds. */
  caption: Box;
  /** Holds hardware that is particular to the design. */
  accessory?: Box;
  /** Holds the days of the week. */
  week?: Box;
}

export type PanelPlans = Record<PanelShape, PanelPlan> & {
  /** Replaces `square` on large surfaces. */
  large?: PanelPlan;
};

export interface PanelStage extends Stage {
  shape: PanelShape;
  /** True on large square surfaces, where lettering can be finer. */
  isLarge: boolean;
  /** Hours, then minutes. */
  panels: Rect[];
  /** The bounding box of `panels`. */
  display: Rect;
  caption: Rect;
  /** Equal to `caption` when the plan has no accessory. */
  accessory: Rect;
  week?: Rect;
}

const STAGE_SIZES: Record<PanelShape, Size> = {
  square: { width: 170, height: 170 },
  wide: { width: 364, height: 170 },
  tall: { width: 170, height: 340 },
  banner: { width: 480, height: 130 },
};
const MIN_BANNER_ASPECT_RATIO = 3;

function selectShape(size: Size): PanelShape {
  if (size.width / size.height >= MIN_BANNER_ASPECT_RATIO) {
    return "banner";
  }
  const layout = selectLayout(size);
  return layout === "wide" || layout === "tall" ? layout : "square";
}

function buildPanelStage(plans: PanelPlans, size: Size): PanelStage {
  const shape = selectShape(size);
  const isLarge = selectLayout(size) === "large";
  const {
    hours,
    minutes,
    caption,
    accessory = caption,
    week,
  } = (isLarge ? plans.large : undefined) ?? plans[shape];
  const panels = [
    createRect(...hours),
    createRect(...minutes, hours[2], hours[3]),
  ];
  return {
    ...createStage(size, STAGE_SIZES[shape].width, STAGE_SIZES[shape].height),
    shape,
    isLarge,
    panels,
    display: getBoundingRect(panels),
    caption: createRect(...caption),
    accessory: createRect(...accessory),
    week: week && createRect(...week),
  };
}

export const createPanelStage = memoizeLatest(buildPanelStage);
