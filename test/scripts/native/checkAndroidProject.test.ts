import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "../../../scripts/native/checkAndroidProject";

const MANIFEST = "AndroidManifest.xml";
const VIEW_FACTORY = "java/app/mantel/clock/widget/FaceViewFactory.kt";

let mainDirectory;

beforeEach(() => {
  mainDirectory = mkdtempSync(path.join(tmpdir(), "mantel-android-"));
  cpSync("android/app/src/main", mainDirectory, { recursive: true });
});

afterEach(() => rmSync(mainDirectory, { recursive: true }));

test("accepts the project", () => {
  expect(checkAndroidProject(mainDirectory)).toEqual([]);
});

test.each([
  [
    "missing resource xml/widget_tiny",
    MANIFEST,
    "@xml/widget_small",
    "@xml/widget_tiny",
  ],
  [
    "missing resource id/face_picture",
    VIEW_FACTORY,
    "R.id.face_image",
    "R.id.face_picture",
  ],
  [
    "undeclared app.mantel.clock.LOG_NAME",
    VIEW_FACTORY,
    "clock.LOG_TAG",
    "clock.LOG_NAME",
  ],
  ["undeclared class .widget.Tiny", MANIFEST, ".widget.Small", ".widget.Tiny"],
  [
    "must not export .widget.WidgetUpdateReceiver",
    MANIFEST,
    'exported="false"',
    'exported="true"',
  ],
  ["must not request", MANIFEST, "READ_CALENDAR", "ACCESS_FINE_LOCATION"],
  ["not well-formed", MANIFEST, "</application>", ""],
])('reports "%s"', (expected, fileName, original, replacement) => {
  const file = path.join(mainDirectory, fileName);
  writeFileSync(
    file,
    readFileSync(file, "utf8").replace(original, replacement),
  );
  expect(checkAndroidProject(mainDirectory)).toEqual([
    expect.stringContaining(expected),
  ]);
});
