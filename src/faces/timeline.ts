import type { Surface } from "../models/Surface";
import type {
  FallbackColours,
  Placement,
  SceneNode,
  SecondsText,
  Size,
} from "./scene";

export interface TimelineRequest {
  surface: Surface;
  /** In points. */
  size: Size;
  /** Pixels per point of the display. */
  displayScale: number;
  /** The first entry is for the minute that contains this instant. */
  startMs: number;
  timeZone: string;
}

/** One image: `nodes` span `width` × `height` points and are scaled to fill `pixelWidth` × `pixelHeight`. */
export interface TimelineLayer extends Size {
  pixelWidth: number;
  pixelHeight: number;
  opaque: boolean;
  nodes: SceneNode[];
}

export interface TimelinePlacement extends Placement {
  layerIndex: number;
}

export interface TimelineEntry {
  /** The entry is valid for 60 seconds from this instant. */
  startMs: number;
  accessibilityLabel: string;
  inlineText: string;
  /** Back to front. */
  placements: TimelinePlacement[];
  seconds?: SecondsText;
}

export interface Timeline {
  designId: string;
  hour24: boolean;
  /** The deep link that a tap on the widget opens. */
  url: string;
  fallbackColours: FallbackColours;
  /** Cap height of each font as a fraction of its size, for positioning text. */
  capHeights: Record<string, number>;
  /** A painter stops at the first entry whose images would take the encoded total past this. */
  maxEncodedBytes: number;
  /** In order of first use, so that dropping later entries drops a suffix of the layers. */
  layers: TimelineLayer[];
  entries: TimelineEntry[];
}
