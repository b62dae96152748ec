/** Assembles a countdown: art painted once a step of progress, the readout over it, and the time on the desk clock. */
import type { Page, PageRegions } from "../../composition/page";
import { createPage } from "../../composition/page";
import {
  createClockLayers,
  reserveClockFrame,
} from "../../composition/pageClock";
import { drawFittedText } from "../../composition/pageRegions";
import type { PageDefinition } from "../../composition/pageVariants";
import {
  createLockPage,
  definePageFace,
  drawEmblemInFrame,
  LOCK_SECONDARY_COLOUR,
} from "../../composition/pageVariants";
import type { Face } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import { FACE_TEXT } from "../../faceText";
import type { FontName } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import { createRect, insetRect } from "../../primitives/geometry";
import type { Stage } from "../../primitives/stage";
import type { Composition, Layer, Rect, SceneNode, Size } from "../../scene";
import type { GoalStatus, GoalText } from "./goalStatus";
import { getGoalStatus, getGoalText, getStatusKey } from "./goalStatus";
import type { ReadoutStyle } from "./readout";
import { createReadoutLayers } from "./readout";
import type { ReadoutFrames } from "./readoutLayout";
import { layOutReadout } from "./readoutLayout";

export interface GoalPage extends Page, PageRegions, GoalStatus {
  targetText: string;
}

export interface GoalDefinition extends PageDefinition {
  getRegions: (page: Page) => PageRegions;
  /** Default `layOutReadout(page.panel)`. `page.panel` excludes the desk clock's time. */
  getReadoutFrames?: (page: GoalPage, text: GoalText) => ReadoutFrames;
  getReadoutStyle: () => ReadoutStyle;
  drawPage: (page: GoalPage) => SceneNode[];
  /** Layers that follow the hours and minutes. */
  createLiveLayers?: (page: GoalPage, input: FaceInput) => Layer[];
  /** Draws the motif for the lock screen in a box of 60 by 60. */
  drawEmblem: (status: GoalStatus) => SceneNode[];
}

/** Returns "24d 8h", "8h 21m" or the state's word. */
function formatCompactCount({ countdown }: FaceInput): string {
  if (!countdown) {
    return "Choose";
  }
  const {
    state,
    remainingDays: days,
    remainingHours: hours,
    remainingMinutes: minutes,
  } = countdown;
  if (state !== "active") {
    return FACE_TEXT[state];
  }
  return days > 0 ? `${days}d ${hours}h` : `${hours}h ${minutes}m`;
}

/** Returns the remaining time in one short white line. */
export function createCompactCountLayer(
  stage: Stage,
  input: FaceInput,
  frame: Rect,
  font: FontName,
): Layer {
  const text = formatCompactCount(input);
  return stage.createLayer(`compact-${text}`, insetRect(frame, -5), () => [
    drawFittedText(text, frame, { font, fill: WHITE }),
  ]);
}

function composeColour(
  definition: GoalDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const blankPage = createPage(size);
  const regions = definition.getRegions(blankPage);
  const { panel, clock } = reserveClockFrame(regions.panel, input);
  const status = getGoalStatus(input);
  const text = getGoalText(input);
  const page = {
    ...blankPage,
    ...regions,
    ...status,
    targetText: text.targetText,
  };
  const { stage } = page;
  const style = definition.getReadoutStyle();
  const frames =
    definition.getReadoutFrames?.({ ...page, panel }, text) ??
    layOutReadout(
      panel,
      text.title,
      page.layout === "wide" ? "left" : "center",
    );
  return {
    layers: [
      stage.createBackground(
        `page-${getStatusKey(status)}-${text.targetText}`,
        () => definition.drawPage(page),
      ),
      ...(definition.createLiveLayers?.(page, input) ?? []),
      ...createReadoutLayers(stage, text, frames, style),
      ...createClockLayers(stage, input, clock, {
        font: style.textFont,
        fill: style.ink,
      }),
    ],
  };
}

function composeLock(
  definition: GoalDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const page = createLockPage(size);
  const { stage } = page;
  const status = getGoalStatus(input);
  const { valueFont, textFont, textScale } = definition.getReadoutStyle();
  const isWide = page.layout === "wide";
  const emblemFrame = isWide
    ? createRect(4, 16, 44, 44)
    : createRect(19, 6, 38, 38);
  const frames = {
    title: createRect(53, 5, 116, 21),
    count: createRect(53, 31, 116, 22),
    detail: createRect(53, 59, 116, 9),
    prompt: createRect(53, 14, 112, 48),
  };
  return {
    layers: [
      stage.createLayer(
        `emblem-${getStatusKey(status)}`,
        insetRect(emblemFrame, -3),
        () => [drawEmblemInFrame(emblemFrame, definition.drawEmblem(status))],
      ),
      ...(isWide
        ? createReadoutLayers(stage, getGoalText(input), frames, {
            valueFont,
            textFont,
            textScale,
            ink: WHITE,
            accent: LOCK_SECONDARY_COLOUR,
          })
        : [
            createCompactCountLayer(
              stage,
              input,
              createRect(11, 49, 54, 11),
              valueFont,
            ),
          ]),
    ],
  };
}

export function defineGoalFace(definition: GoalDefinition): Face {
  return definePageFace(definition, composeColour, composeLock);
}
