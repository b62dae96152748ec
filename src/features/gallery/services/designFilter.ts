import { foldText } from "../../../core/text/foldText";
import type { Collection, Design } from "../../../models/Design";
import { DESIGNS } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";

export interface DesignFilter {
  query: string;
  collection?: Collection;
  surface?: Surface;
  isFreeOnly?: boolean;
  /** When set, only these designs match. */
  designIds?: string[];
}

/** With `surface`, that surface must be free. Without, any free surface counts. */
export function isDesignFree(design: Design, surface?: Surface): boolean {
  return surface
    ? design.freeSurfaces.includes(surface)
    : design.freeSurfaces.length > 0;
}

/** Each word of the query must occur in the design's name or its collection's, ignoring case and accents. */
export function filterDesigns(
  { query, collection, surface, isFreeOnly, designIds }: DesignFilter,
  getCollectionName: (collection: Collection) => string,
): Design[] {
  const words = query.split(/\s+/).map(foldText).filter(Boolean);

  function matchesQuery(design: Design): boolean {
    const names = [
      design.name,
      design.collection,
      getCollectionName(design.collection),
    ].map(foldText);
    return words.every((word) => names.some((name) => name.includes(word)));
  }

  return DESIGNS.filter(
    (design) =>
      (!collection || design.collection === collection) &&
      (!surface || design.surfaces.includes(surface)) &&
      (!isFreeOnly || isDesignFree(design, surface)) &&
      (!designIds || designIds.includes(design.id)) &&
      (words.length === 0 || matchesQuery(design)),
  );
}
