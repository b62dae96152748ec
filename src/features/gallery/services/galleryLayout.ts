/** Arranges designs like widgets on a home screen: small ones in columns, with a medium one now and then. */
import type { Size } from "../../../faces/scene";
import type { Collection, Design } from "../../../models/Design";
import { COLLECTIONS } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { SURFACE_SIZES } from "../../../models/Surface";

export interface Tile {
  design: Design;
  surface: Surface;
  bounds: Size;
}

export type GalleryItem = { key: string } & (
  | { type: "heading"; collection: Collection; designCount: number }
  | { type: "row"; tiles: Tile[]; gap: number }
);

interface Grid {
  columnCount: number;
  cellSize: number;
  gap: number;
}

const { widget_s: SMALL, widget_m: MEDIUM } = SURFACE_SIZES;
/** With this gap, a medium widget spans two cells at exactly the height of a small one. */
const GAP_RATIO = MEDIUM.width / SMALL.width - 2;
const MIN_COLUMN_WIDTH = 180;
const WIDE_TILE_INTERVAL = 7;
const WIDE_SURFACES: Surface[] = ["widget_m", "widget_xl", "desk"];
const LOCK_TILE_ASPECT_RATIO = 1.5;

function createGrid(width: number, surface: Surface | undefined): Grid {
  const fittingCount = Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));
  const isAllWide = surface && WIDE_SURFACES.includes(surface);
  const columnCount = fittingCount + (isAllWide ? fittingCount % 2 : 0);
  const cellSize = width / (columnCount + (columnCount - 1) * GAP_RATIO);
  return { columnCount, cellSize, gap: cellSize * GAP_RATIO };
}

function chooseSurface(design: Design, prefersWide: boolean): Surface {
  const surface = prefersWide ? "widget_m" : "widget_s";
  return design.surfaces.includes(surface) ? surface : design.surfaces[0];
}

function getSurfaceHeight(surface: Surface, width: number): number {
  const size = SURFACE_SIZES[surface];
  return surface === "lock"
    ? width / LOCK_TILE_ASPECT_RATIO
    : (width * size.height) / size.width;
}

function packRows(
  designs: Design[],
  { columnCount, cellSize, gap }: Grid,
  filterSurface: Surface | undefined,
): Tile[][] {
  const rows: Tile[][] = [];
  let freeCellCount = 0;
  designs.forEach((design, index) => {
    if (freeCellCount === 0) {
      rows.push([]);
      freeCellCount = columnCount;
    }
    const isLast = index === designs.length - 1;
    const prefersWide =
      freeCellCount >= 2 && (index % WIDE_TILE_INTERVAL === 0 || isLast);
    const surface = filterSurface ?? chooseSurface(design, prefersWide);
    const isWide = filterSurface
      ? WIDE_SURFACES.includes(surface)
      : prefersWide;
    const width = isWide ? 2 * cellSize + gap : cellSize;
    const height = filterSurface ? getSurfaceHeight(surface, width) : cellSize;
    rows[rows.length - 1].push({ design, surface, bounds: { width, height } });
    freeCellCount -= isWide ? 2 : 1;
  });
  return rows;
}

/** With `surface`, every tile has that surface's shape. */
export function layOutGallery(
  designs: Design[],
  width: number,
  surface?: Surface,
): GalleryItem[] {
  const grid = createGrid(width, surface);
  return COLLECTIONS.flatMap((collection): GalleryItem[] => {
    const members = designs.filter(
      (design) => design.collection === collection,
    );
    if (members.length === 0) {
      return [];
    }
    return [
      {
        type: "heading",
        key: collection,
        collection,
        designCount: members.length,
      },
      ...packRows(members, grid, surface).map((tiles) => ({
        type: "row" as const,
        key: tiles[0].design.id,
        tiles,
        gap: grid.gap,
      })),
    ];
  });
}
