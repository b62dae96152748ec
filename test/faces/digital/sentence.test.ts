import { sentenceFace } from "../../../src/faces/digital/sentence";
import { createSceneFactory, listLayerTexts } from "../gauge/sceneQueries";

const createScene = createSceneFactory("digital-sentence", sentenceFace);

test.each([
  ["00:00", "It is exactly midnight."],
  ["12:00", "It is exactly noon."],
  ["09:00", "It is exactly nine o’clock in the morning."],
  ["10:01", "It is one minute past ten in the morning."],
  ["10:09", "It is nine minutes past ten in the morning."],
  ["13:10", "It is ten past one in the afternoon."],
  ["00:15", "It is a quarter past midnight."],
  ["19:23", "It is twenty-three minutes past seven in the evening."],
  ["21:30", "It is half past nine at night."],
  ["17:31", "It is twenty-nine minutes to six in the evening."],
  ["11:45", "It is a quarter to noon."],
  ["12:59", "It is one minute to one in the afternoon."],
  ["23:58", "It is two minutes to midnight."],
])("%s reads: %s", (isoTime, expectedText) => {
  for (const surface of ["widget_s", "widget_m", "lock"] as const) {
    expect(
      listLayerTexts(createScene(isoTime, { surface }), "phrase").join(" "),
    ).toBe(expectedText);
  }
});

test("every minute of the day has a sentence of its own", () => {
  const sentences = Array.from({ length: 1440 }, (_, minute) =>
    listLayerTexts(
      createScene(new Date(minute * 60_000).toISOString().slice(11, 16)),
      "phrase",
    ).join(" "),
  );
  expect(new Set(sentences).size).toBe(1440);
});
