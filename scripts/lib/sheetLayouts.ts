import { createRect } from "../../src/faces/primitives/geometry";
import type { Size } from "../../src/faces/scene";
import type { Design } from "../../src/models/Design";
import { SURFACE_SIZES } from "../../src/models/Surface";
import { CIRCULAR_LOCK_SIZE, PHONE_SIZE } from "./renderSample";
import type { SheetCell } from "./renderSheet";
import { LABEL_HEIGHT, SHEET_GAP } from "./renderSheet";

export type SheetSubject = Omit<SheetCell, "frame"> & { design: Design };

interface ProofCell extends Partial<SheetCell["request"]> {
  x: number;
  y: number;
  /** In the sheet's pixels. */
  width: number;
  size: Size;
  /** UTC time of day, if it differs from the request's. */
  time?: string;
}

const CONTACT_SHEET_WIDTH = 1548;
const PROOF_ROW_HEIGHT = 400;

/** Each shape once, across the options, the edge times and the sample states. */
const PROOF_CELLS: ProofCell[] = [
  { x: 0, y: 0, width: 184, surface: "widget_s", size: SURFACE_SIZES.widget_s },
  {
    x: 196,
    y: 0,
    width: 184,
    surface: "widget_s",
    size: SURFACE_SIZES.widget_s,
    time: "23:58",
    hour24: true,
    showSeconds: true,
    state: "long",
  },
  {
    x: 0,
    y: 204,
    width: 380,
    surface: "widget_m",
    size: SURFACE_SIZES.widget_m,
    showSeconds: true,
  },
  {
    x: 392,
    y: 0,
    width: 364,
    surface: "widget_l",
    size: SURFACE_SIZES.widget_l,
    time: "12:59",
    state: "long",
  },
  {
    x: 768,
    y: 0,
    width: 620,
    surface: "desk",
    size: SURFACE_SIZES.desk,
    time: "00:00",
    hour24: true,
    showSeconds: true,
    state: "today",
  },
  {
    x: 768,
    y: 302,
    width: 180,
    surface: "lock",
    size: SURFACE_SIZES.lock,
    variant: "lock",
  },
  {
    x: 956,
    y: 302,
    width: 80,
    surface: "lock",
    size: CIRCULAR_LOCK_SIZE,
    variant: "lock",
    time: "23:58",
    hour24: true,
    showSeconds: true,
  },
  {
    x: 1044,
    y: 298,
    width: 344,
    surface: "widget_m",
    size: { width: 400, height: 100 },
    time: "07:41",
    state: "empty",
  },
  {
    x: 1400,
    y: 0,
    width: 176,
    surface: "desk",
    size: PHONE_SIZE,
    time: "18:36",
    state: "done",
  },
  {
    x: 1588,
    y: 0,
    width: 176,
    surface: "desk",
    size: PHONE_SIZE,
    variant: "wallpaper",
  },
];

function createFrame(x: number, y: number, width: number, size: Size) {
  return createRect(
    SHEET_GAP + x,
    SHEET_GAP + y,
    width,
    Math.round((width * size.height) / size.width),
  );
}

export function layOutContactSheet(
  subjects: SheetSubject[],
  columnCount: number,
): SheetCell[] {
  const width = Math.floor(CONTACT_SHEET_WIDTH / columnCount) - SHEET_GAP;
  return subjects.map((subject, index) => {
    const { size } = subject.request;
    const rowHeight =
      Math.round((width * size.height) / size.width) +
      LABEL_HEIGHT +
      SHEET_GAP / 2;
    const x = (index % columnCount) * (width + SHEET_GAP);
    return {
      ...subject,
      frame: createFrame(
        x,
        Math.floor(index / columnCount) * rowHeight,
        width,
        size,
      ),
    };
  });
}

/** One row a design, with every shape that it supports. */
export function layOutProofSheet(subjects: SheetSubject[]): SheetCell[] {
  return subjects.flatMap(({ design, face, request }, rowIndex) =>
    PROOF_CELLS.filter(
      ({ variant }) => variant !== undefined || design.surfaces.length > 1,
    ).map(({ x, y, width, time, ...overrides }) => {
      const isoDate = new Date(request.nowMs).toISOString().slice(0, 10);
      const nowMs = time ? Date.parse(`${isoDate}T${time}:37Z`) : request.nowMs;
      const surface =
        design.surfaces.length > 1
          ? (overrides.surface ?? request.surface)
          : "lock";
      return {
        face,
        request: {
          ...request,
          variant: "colour" as const,
          ...overrides,
          surface,
          nowMs,
        },
        frame: createFrame(
          x,
          y + rowIndex * PROOF_ROW_HEIGHT,
          width,
          overrides.size,
        ),
      };
    }),
  );
}
