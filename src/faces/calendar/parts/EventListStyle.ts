/** How a design sets its events, its note and the filler around them. */
import type { FaceEvent } from "../../FaceInput";
import type { FontName } from "../../fonts";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { CalendarDay } from "./monthGrid";

export interface EventListStyle {
  titleFont: FontName;
  captionFont: FontName;
  ink: Colour;
  accent: Colour;
  /** Default 14. */
  titleSize?: number;
  /** Applies to a list with room for one event. Default "left". */
  singleAlign?: "left" | "center";
  /** Separates the rows, with or without an event in them. */
  ruleColour?: Colour;
  /** The font of the grid that fills spare room. Default `titleFont`. */
  gridFont?: FontName;
  /** Replaces the drawing of an event. */
  drawEvent?: (event: FaceEvent, row: Rect, index: number) => SceneNode[];
  /** Replaces `drawDefaultFiller` in the room that the events or the note leave. */
  drawFiller?: (
    today: CalendarDay,
    frame: Rect,
    style: EventListStyle,
  ) => SceneNode[];
  /** Replaces the drawing of a note, but not of its filler. */
  drawNote?: (note: string, row: Rect) => SceneNode[];
}
