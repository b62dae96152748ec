/** Draws designs to PNG files. docs/designs.md lists the options. */
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { SkImage } from "@shopify/react-native-skia";

import { toInstantMs, toLocalDateTime } from "../src/core/time/zonedTime";
import { getSurfaceVariant } from "../src/faces/getSurfaceVariant";
import { createRange } from "../src/faces/primitives/geometry";
import type { Size } from "../src/faces/scene";
import { getCity } from "../src/models/City";
import type { Design } from "../src/models/Design";
import { COLLECTIONS, getDesign } from "../src/models/Design";
import { SURFACE_SIZES } from "../src/models/Surface";
import { withResource } from "../src/rendering/withResource";
import { createNodeRenderer } from "./lib/createNodeRenderer";
import { importFace, selectDesigns } from "./lib/faceFiles";
import type { RenderOptions } from "./lib/parseRenderOptions";
import { parseRenderOptions } from "./lib/parseRenderOptions";
import { PHONE_SIZE, renderSample } from "./lib/renderSample";
import type { SheetCell } from "./lib/renderSheet";
import { renderSheet } from "./lib/renderSheet";
import { runScript } from "./lib/runScript";
import type { SheetSubject } from "./lib/sheetLayouts";
import { layOutContactSheet, layOutProofSheet } from "./lib/sheetLayouts";

const DESIGNS_PER_PROOF_SHEET = 3;

function getSize(options: RenderOptions): Size {
  if (options.size) {
    const [width, height] = options.size.split("x").map(Number);
    return { width, height };
  }
  return options.variant ? PHONE_SIZE : SURFACE_SIZES[options.surface];
}

function getDefaultColumnCount({ width, height }: Size): number {
  return width > 1.45 * height ? 4 : 6;
}

async function createSubject(
  design: Design,
  options: RenderOptions,
): Promise<SheetSubject> {
  const surface = design.surfaces.includes(options.surface)
    ? options.surface
    : design.surfaces[0];
  return {
    design,
    label: design.name,
    face: await importFace(design),
    request: {
      designId: design.id,
      surface,
      size: getSize(options),
      variant: options.variant ?? getSurfaceVariant(surface),
      nowMs: Date.parse(options.timestamp),
      timeZone: options["time-zone"],
      hour24: options.hour24 ?? false,
      showSeconds: options.seconds ?? false,
      state: options.state,
    },
  };
}

/** Reads the request's UTC time as the city's wall-clock time, so that all cities show the same hour. */
function shiftToCityTime<Subject extends Pick<SheetCell, "request">>(
  subject: Subject,
): Subject {
  const { cityId } = getDesign(subject.request.designId);
  if (!cityId) {
    return subject;
  }
  const nowMs = toInstantMs(
    toLocalDateTime(subject.request.nowMs, "UTC"),
    getCity(cityId).tz,
  );
  return { ...subject, request: { ...subject.request, nowMs } };
}

function layOutSheets(
  subjects: SheetSubject[],
  options: RenderOptions,
): [name: string, cells: SheetCell[]][] {
  if (options["proof-sheet"]) {
    return createRange(
      Math.ceil(subjects.length / DESIGNS_PER_PROOF_SHEET),
    ).map((index) => [
      `proof-${index + 1}`,
      layOutProofSheet(
        subjects.slice(
          index * DESIGNS_PER_PROOF_SHEET,
          (index + 1) * DESIGNS_PER_PROOF_SHEET,
        ),
      ),
    ]);
  }
  const columnCount =
    options.columns ?? getDefaultColumnCount(getSize(options));
  return COLLECTIONS.filter((collection) =>
    subjects.some(({ design }) => design.collection === collection),
  ).map((collection) => [
    collection,
    layOutContactSheet(
      subjects.filter(({ design }) => design.collection === collection),
      columnCount,
    ),
  ]);
}

function writeImage(
  outputDirectory: string,
  name: string,
  image: SkImage,
): void {
  const filePath = join(outputDirectory, `${name}.png`);
  writeFileSync(
    filePath,
    withResource(image, () => image.encodeToBytes()),
  );
  console.log(filePath);
}

async function renderDesigns(): Promise<void> {
  const options = parseRenderOptions();
  const outputDirectory = options["output-directory"];
  const isSheet = options["contact-sheet"] || options["proof-sheet"];
  const designs = selectDesigns(options).filter(
    ({ surfaces }) =>
      isSheet || options.variant || surfaces.includes(options.surface),
  );
  const subjects = await Promise.all(
    designs.map((design) => createSubject(design, options)),
  );
  const applyTimeOption: typeof shiftToCityTime = options["city-time"]
    ? shiftToCityTime
    : (subject) => subject;
  const renderer = await createNodeRenderer();
  mkdirSync(outputDirectory, { recursive: true });

  if (isSheet) {
    for (const [name, cells] of layOutSheets(subjects, options)) {
      writeImage(
        outputDirectory,
        name,
        await renderSheet(renderer, cells.map(applyTimeOption)),
      );
    }
    return;
  }
  for (const { design, face, request } of subjects.map(applyTimeOption)) {
    writeImage(
      outputDirectory,
      design.id,
      await renderSample(renderer, face, { ...request, pixelScale: 2 }),
    );
  }
}

runScript(renderDesigns);
