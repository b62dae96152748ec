import { getSeason, SEASONS } from "../../../src/core/astronomy/season";
import { toLocalDateTime } from "../../../src/core/time/zonedTime";
import { getCityPreviewMs } from "../../../src/features/gallery/services/cityPreviewTime";
import { filterDesigns } from "../../../src/features/gallery/services/designFilter";
import { layOutGallery } from "../../../src/features/gallery/services/galleryLayout";
import { getCity } from "../../../src/models/City";
import { DESIGNS } from "../../../src/models/Design";
import { SURFACES } from "../../../src/models/Surface";

function findNames(filter) {
  return filterDesigns(
    { query: "", ...filter },
    (collection) => collection,
  ).map(({ name }) => name);
}

describe("filterDesigns", () => {
  test.each([
    [" TROMSO ", "Tromsø"],
    ["guilloche", "Guilloché"],
    ["hifi", "Hi-Fi"],
    ["tourer gauge", "Grand Tourer"],
  ])("%j finds %s", (query, expectedName) => {
    expect(findNames({ query })).toEqual([expectedName]);
  });

  test("seven designs are free", () => {
    expect(findNames({ isFreeOnly: true })).toEqual([
      "Classic",
      "Hinge",
      "Veridian",
      "Ivory Chapter",
      "Still",
      "Letterpress",
      "Grand Tourer",
    ]);
  });

  test("with a surface, only designs that are free on it count", () => {
    expect(findNames({ isFreeOnly: true, surface: "lock" })).toEqual([
      "Hinge",
      "Grand Tourer",
    ]);
  });
});

describe.each([288, 398, 992])("layOutGallery at %i pt", (width) => {
  test.each([undefined, ...SURFACES])(
    "shows each design once within the width, for surface %s",
    (surface) => {
      const designs = filterDesigns({ query: "", surface }, String);
      const rows = layOutGallery(designs, width, surface).filter(
        ({ type }) => type === "row",
      );
      expect(
        rows.flatMap(({ tiles }) => tiles.map(({ design }) => design)),
      ).toEqual(designs);
      for (const { tiles, gap } of rows) {
        const rowWidth = tiles.reduce(
          (total, { bounds }) => total + bounds.width + gap,
          -gap,
        );
        expect(rowWidth).toBeLessThan(width + 0.01);
      }
    },
  );

  test("gives each design a surface that it supports", () => {
    const tiles = layOutGallery(DESIGNS, width).flatMap(
      (item) => item.tiles ?? [],
    );
    expect(
      tiles.filter(({ design, surface }) => !design.surfaces.includes(surface)),
    ).toEqual([]);
  });
});

describe.each(["london", "sydney"])("getCityPreviewMs in %s", (cityId) => {
  test.each(SEASONS)("gives 06:30 in %s", (season) => {
    const city = getCity(cityId);
    const previewMs = getCityPreviewMs(
      city,
      { season, minuteOfDay: 390 },
      Date.parse("2027-08-31T12:00:00Z"),
    );
    const { month, hour, minute } = toLocalDateTime(previewMs, city.tz);
    expect([getSeason(month, city.hemisphere), hour, minute]).toEqual([
      season,
      6,
      30,
    ]);
  });
});
