/** Writes src/data/licences.json. Each distinct paragraph is stored once, since most licences share their terms. */
import { writeFileSync } from "node:fs";

import {
  collectFontNotices,
  collectLibraryNotices,
} from "./licences/collectNotices";
import type { Notice } from "./licences/notices";
import { DATA_NOTICES, NATIVE_NOTICES } from "./licences/notices";

const OUTPUT_FILE = "src/data/licences.json";

const paragraphs: string[] = [];

function getParagraphIndex(paragraph: string): number {
  if (!paragraphs.includes(paragraph)) {
    paragraphs.push(paragraph);
  }
  return paragraphs.indexOf(paragraph);
}

function createEntries(notices: Notice[]) {
  return [...notices]
    .sort((first, second) => first.name.localeCompare(second.name, "en"))
    .map(({ name, licence, text }) => ({
      name,
      licence,
      paragraphIndices: text
        .split(/\n\s*\n/)
        .map((paragraph) =>
          paragraph
            .replace(/[-=]{4,}/g, "")
            .replace(/\s+/g, " ")
            .trim(),
        )
        .filter(Boolean)
        .map(getParagraphIndex),
    }));
}

function formatList(name: string, items: unknown[]): string {
  const lines = items.map((item) => `    ${JSON.stringify(item)}`);
  return `  "${name}": [\n${lines.join(",\n")}\n  ]`;
}

const lists = [
  formatList("data", createEntries(DATA_NOTICES)),
  formatList("fonts", createEntries(collectFontNotices())),
  formatList(
    "libraries",
    createEntries([...collectLibraryNotices(), ...NATIVE_NOTICES]),
  ),
  formatList("paragraphs", paragraphs),
];
writeFileSync(OUTPUT_FILE, `{\n${lists.join(",\n")}\n}\n`);
