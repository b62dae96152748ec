/** Assembles a clock of four glowing digits from a design's drawings. */
import { getTimeParts } from "../../../core/time/formatting";
import type { PanelCaptionStyle } from "../../composition/panelCaption";
import { composePanelCaption } from "../../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../../composition/panelStage";
import { createPanelStage } from "../../composition/panelStage";
import { composeWallpaper } from "../../composition/wallpaper";
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { isLightColour } from "../../primitives/colours";
import { createDigitSprites, getTimeDigits } from "../../primitives/digits";
import {
  createCenteredRect,
  getCenter,
  splitIntoColumns,
} from "../../primitives/geometry";
import type {
  Colour,
  Composition,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../../scene";
import type { TubeLockArt } from "./composeTubeLock";
import { composeTubeLock } from "./composeTubeLock";
import { drawInTubeUnits, TUBE_WIDTH } from "./tubeUnits";

export interface NixieStage extends PanelStage {
  /** The frames of the four digits. */
  tubes: Rect[];
  /** The bounding box of each row of tubes. */
  rows: Rect[];
}

/** Every `tube` has its origin at (0, 0) and a width of `TUBE_WIDTH`, whatever its size on the stage. */
export interface TubeArt {
  drawRear: (tube: Rect) => SceneNode[];
  /** Never called for a blank digit. Light may reach `GLOW_PADDING` beyond `tube`. */
  drawLit: (tube: Rect, digit: string) => SceneNode[];
  /** May reach `FRONT_PADDING` beyond `tube`. */
  drawFront?: (tube: Rect) => SceneNode[];
}

type ComposeLock = (
  input: FaceInput,
  size: Size,
  font: FontName,
) => Composition;

interface NixieDesign {
  backgroundColour: Colour;
  plans: PanelPlans;
  /** The space between the two tubes of a panel, as a fraction of the panel's width. */
  gapFraction: number;
  /** Centres a one-digit hour in its panel. The tubes must then have no rear or front. */
  isHourCentered?: boolean;
  caption: PanelCaptionStyle;
  tubeArt: TubeArt;
  drawBackground: (stage: NixieStage) => SceneNode[];
  /** Lights, other than the digits, that follow the time. */
  createIndicators?: (input: FaceInput, stage: NixieStage) => Layer[];
  /** Glass or hardware in front of all four tubes. */
  cover?: {
    getFrame: (stage: NixieStage) => Rect;
    draw: (stage: NixieStage) => SceneNode[];
  };
  lock: TubeLockArt | ComposeLock;
  drawWallpaper: (bounds: Rect) => SceneNode[];
}

const GLOW_PADDING = 12;
const FRONT_PADDING = 5;
/** Keeps the extra-large widget within its decoded-pixel budget. The glow is soft, so nothing is lost. */
const EXTRA_LARGE_RASTER_SCALE = 0.7;

/** Draws one whole tube in `frame`, lit by `drawLight`. */
export function drawWholeTube(
  art: TubeArt,
  frame: Rect,
  drawLight: (tube: Rect) => SceneNode[],
): SceneNode {
  return drawInTubeUnits(frame, (tube) => [
    ...art.drawRear(tube),
    ...drawLight(tube),
    ...(art.drawFront?.(tube) ?? []),
  ]);
}

function createNixieStage(design: NixieDesign, size: Size): NixieStage {
  const stage = createPanelStage(design.plans, size);
  const { panels, display } = stage;
  return {
    ...stage,
    tubes: panels.flatMap((panel) =>
      splitIntoColumns(panel, 2, panel.width * design.gapFraction),
    ),
    rows: panels[0].y === panels[1].y ? [display] : panels,
  };
}

function centerHourTube({ tubes, panels }: NixieStage): Rect[] {
  const hourTube = createCenteredRect(
    getCenter(panels[0]),
    tubes[1].width,
    tubes[1].height,
  );
  return [tubes[0], hourTube, tubes[2], tubes[3]];
}

function composeColour(
  design: NixieDesign,
  input: FaceInput,
  size: Size,
): Composition {
  const stage = createNixieStage(design, size);
  const { tubes } = stage;
  const { cover } = design;
  const { drawRear, drawLit, drawFront } = design.tubeArt;
  const tubeScale = tubes[0].width / TUBE_WIDTH;
  const caption = composePanelCaption(
    input,
    stage,
    design.caption,
    getTimeParts(input.localDateTime, input.hour24).period,
  );
  const digits = getTimeDigits(input);
  const drawDigit = (digit: string, frame: Rect) =>
    digit === " "
      ? []
      : [drawInTubeUnits(frame, (tube) => drawLit(tube, digit))];
  return {
    seconds: caption.seconds,
    layers: [
      stage.createBackground("background", () => [
        ...design.drawBackground(stage),
        ...tubes.map((frame) => drawInTubeUnits(frame, drawRear)),
      ]),
      ...createDigitSprites(
        stage,
        "digit",
        digits,
        design.isHourCentered && digits[0] === " "
          ? centerHourTube(stage)
          : tubes,
        drawDigit,
        {
          motionType: "fade",
          padding: GLOW_PADDING * tubeScale,
          rasterScale:
            input.surface === "widget_xl" ? EXTRA_LARGE_RASTER_SCALE : 1,
        },
      ),
      ...(drawFront
        ? tubes.map((frame) =>
            stage.createSprite(
              "front",
              frame,
              (localFrame) => [drawInTubeUnits(localFrame, drawFront)],
              { padding: FRONT_PADDING * tubeScale },
            ),
          )
        : []),
      ...(design.createIndicators?.(input, stage) ?? []),
      ...(cover
        ? [
            stage.createLayer("cover", cover.getFrame(stage), () =>
              cover.draw(stage),
            ),
          ]
        : []),
      ...caption.layers,
    ],
  };
}

export function defineNixieFace(design: NixieDesign): Face {
  const { backgroundColour: background, caption, lock } = design;
  return defineFace({
    fallbackColours: {
      background,
      foreground: isLightColour(background) ? "#1B1815" : "#FFE9CF",
    },
    composeColour: (input, size) => composeColour(design, input, size),
    composeLock: (input, size) =>
      typeof lock === "function"
        ? lock(input, size, caption.font)
        : composeTubeLock(input, size, caption.font, lock),
    composeWallpaper: (_input, size) =>
      composeWallpaper(size, design.drawWallpaper),
  });
}
