/**
 * A city is drawn once, in daylight colours, on a panorama of 400 × 190 units.
 * The shared scene adds the sky, the water, the light of the hour and the text.
 * The area x < 160, y < 78 stays free of art, because the time is shown there.
 */
import type { Season } from "../../../core/astronomy/season";
import type { Colour, Rect, SceneNode } from "../../scene";

export const PANORAMA: Rect = { x: 0, y: 0, width: 400, height: 190 };

export interface ArtContext {
  season: Season;
  /** True in winter where `hasSnow` is set. */
  isSnowy: boolean;
}

type DrawArt = (context: ArtContext) => SceneNode[];

export interface CityArt {
  /** Square and tall layouts are cropped around this x, from 200 to 315. */
  focusX: number;
  /** The y at which the sun sets behind the land. */
  horizonY: number;
  /** The y on which the landmarks stand. The lock screen's skyline is cut here. */
  groundY: number;
  /** Fills the panorama below `groundY` with water of this colour, which reflects the landmarks. */
  waterColour?: Colour;
  hasSnow?: boolean;
  hasAurora?: boolean;
  /** Terrain and distant buildings. */
  drawBackdrop: DrawArt;
  /** Drawn over the water. Their silhouette is the lock screen's skyline. */
  drawLandmarks: DrawArt;
  /** Street, boats, plants and people. */
  drawForeground: DrawArt;
}
