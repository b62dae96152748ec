/** Assembles a clock of two turning cards from a design's drawings. */
import { getTimeParts } from "../../../core/time/formatting";
import type { PanelCaptionStyle } from "../../composition/panelCaption";
import { composePanelCaption } from "../../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../../composition/panelStage";
import { createPanelStage } from "../../composition/panelStage";
import { composeWallpaper } from "../../composition/wallpaper";
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import { isLightColour } from "../../primitives/colours";
import { createCenteredRect, getCenter } from "../../primitives/geometry";
import type {
  Colour,
  Composition,
  Layer,
  Rect,
  SceneNode,
  Size,
} from "../../scene";
import type { DrawLockCard } from "./composeCardLock";
import { composeCardLock } from "./composeCardLock";
import { createTwoDigitCard } from "./twoDigitCard";

export interface CardContent {
  /** On half of a minutes card, a space stands for the other half's digit. */
  digits: string;
  /** 0 for hours and 1 for minutes. */
  index: number;
  /** "AM" or "PM" on the hours card in 12-hour time, otherwise empty. */
  period: string;
  /** The result of `getCardState`. */
  cardState: string;
}

interface FlipDesign {
  backgroundColour: Colour;
  plans: PanelPlans;
  caption: PanelCaptionStyle;
  /** Moves AM and PM from the caption to `CardContent.period`. */
  hasPeriodOnCard?: boolean;
  /** The rotation of each card about its centre. */
  tiltDegrees?: number[];
  /** Returns whatever the card at `index` prints besides its digits. */
  getCardState?: (input: FaceInput, index: number) => string;
  drawBackground: (stage: PanelStage) => SceneNode[];
  /** Must stay inside `card`, and be opaque along its vertical centre line. */
  drawCard: (card: Rect, content: CardContent) => SceneNode[];
  /** Parts that stay still in front of each card. */
  hardware?: {
    getFrame: (card: Rect) => Rect;
    draw: (card: Rect) => SceneNode[];
  };
  drawLockCard: DrawLockCard;
  drawWallpaper: (bounds: Rect) => SceneNode[];
}

/** The frame of hardware that lies along a card's hinge. */
export function getHingeFrame(card: Rect): Rect {
  return createCenteredRect(getCenter(card), card.width + 16, 28);
}

function createCardLayers(
  design: FlipDesign,
  input: FaceInput,
  stage: PanelStage,
  index: number,
): Layer[] {
  const card = stage.panels[index];
  const parts = getTimeParts(input.localDateTime, input.hour24);
  const period = design.hasPeriodOnCard && index === 0 ? parts.period : "";
  const cardState = design.getCardState?.(input, index) ?? "";
  const degrees = design.tiltDegrees?.[index];
  const rotation = degrees ? { degrees, pivot: getCenter(card) } : undefined;
  const drawCard = (localCard: Rect, digits: string) =>
    design.drawCard(localCard, { digits, index, period, cardState });
  if (index === 1) {
    return createTwoDigitCard(
      stage,
      card,
      { name: "minutes", value: parts.minutes, cardState, rotation },
      drawCard,
    );
  }
  return [
    stage.createSprite(
      `hours-${parts.hours}-${period}-${cardState}`,
      card,
      (localCard) => drawCard(localCard, parts.hours),
      {
        rotation,
        motion: { type: "flip", id: "hours", delayMs: 90 },
      },
    ),
  ];
}

function composeColour(
  design: FlipDesign,
  input: FaceInput,
  size: Size,
): Composition {
  const stage = createPanelStage(design.plans, size);
  const { hardware } = design;
  const { period } = getTimeParts(input.localDateTime, input.hour24);
  const caption = composePanelCaption(
    input,
    stage,
    design.caption,
    design.hasPeriodOnCard ? "" : period,
  );
  return {
    seconds: caption.seconds,
    layers: [
      stage.createBackground("background", () => design.drawBackground(stage)),
      ...caption.layers,
      ...stage.panels.flatMap((_, index) =>
        createCardLayers(design, input, stage, index),
      ),
      ...(hardware
        ? stage.panels.map((card, index) =>
            stage.createLayer(
              `hardware-${index}`,
              hardware.getFrame(card),
              () => hardware.draw(card),
            ),
          )
        : []),
    ],
  };
}

export function defineFlipFace(design: FlipDesign): Face {
  const background = design.backgroundColour;
  return defineFace({
    fallbackColours: {
      background,
      foreground: isLightColour(background) ? "#1B1815" : "#F6F3EC",
    },
    composeColour: (input, size) => composeColour(design, input, size),
    composeLock: (input, size) =>
      composeCardLock(input, size, design.caption.font, design.drawLockCard),
    composeWallpaper: (_input, size) =>
      composeWallpaper(size, design.drawWallpaper),
  });
}
