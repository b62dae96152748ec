import { createSampleSnapshot } from "../../scripts/lib/sampleSnapshot";
import { createTimeline } from "../../src/faces/createTimeline";
import { createTimelineJson } from "../../src/faces/createTimelineJson";
import { createSnapshot } from "../support/faceInputs";

const REQUEST = {
  surface: "widget_m",
  size: { width: 364, height: 170 },
  displayScale: 3,
  startMs: Date.parse("2027-03-28T00:30:41Z"),
  timeZone: "Europe/London",
};
const createEvent = (title) => ({
  title,
  start: "2027-03-28T09:00:00Z",
  end: "2027-03-28T10:00:00Z",
  allDay: false,
});
const runScript = (snapshotJson, eventsJson = null) =>
  createTimelineJson(snapshotJson, JSON.stringify(REQUEST), eventsJson);

describe("createTimeline", () => {
  const timeline = createTimeline(createSnapshot("flip-classic"), REQUEST);

  test("has an entry for each of 120 minutes, from the current one", () => {
    const firstMs = Date.parse("2027-03-28T00:30:00Z");
    expect(timeline.entries.map(({ startMs }) => startMs)).toEqual(
      Array.from({ length: 120 }, (_, index) => firstMs + index * 60_000),
    );
  });

  test("skips the hour that daylight saving removes", () => {
    expect(
      timeline.entries.slice(29, 31).map(({ inlineText }) => inlineText),
    ).toEqual(["00:59", "02:00"]);
  });

  test("orders layers by first use", () => {
    const indexes = timeline.entries.flatMap(({ placements }) =>
      placements.map(({ layerIndex }) => layerIndex),
    );
    expect([...new Set(indexes)]).toEqual([...timeline.layers.keys()]);
  });

  test("paints a large widget at 2× on a 3× display", () => {
    const { layers } = createTimeline(createSnapshot("flip-classic"), {
      ...REQUEST,
      size: { width: 364, height: 382 },
    });
    expect(layers[0]).toMatchObject({ pixelWidth: 728, pixelHeight: 764 });
  });

  test.each([
    ["gauge-redline", "mantel://design/gauge-redline?surface=widget_m"],
    ["goal-days-to-go", "mantel://design/goal-days-to-go?surface=widget_m"],
  ])("links %s, with no record chosen, to %s", (designId, url) => {
    expect(createTimeline(createSnapshot(designId), REQUEST).url).toBe(url);
  });

  test.each([
    ["goal-days-to-go", "mantel://goals"],
    ["goal-bin-day", "mantel://bins"],
  ])("links %s, with a record chosen, to %s", (designId, url) => {
    const snapshot = createSampleSnapshot(designId, {
      nowMs: REQUEST.startMs,
      timeZone: "UTC",
      hour24: true,
      showSeconds: false,
      state: "typical",
    });
    expect(createTimeline(snapshot, REQUEST).url).toBe(url);
  });
});

describe("createTimelineJson", () => {
  const calendarJson = JSON.stringify(
    createSnapshot("calendar-letterpress", { events: [createEvent("Stale")] }),
  );

  test.each([
    ["missing", null],
    ["truncated", calendarJson.slice(0, 60)],
    ["newer", calendarJson.replace('"version":1', '"version":2')],
  ])("draws the free default for a %s snapshot", (_, snapshotJson) => {
    expect(JSON.parse(runScript(snapshotJson)).designId).toBe("flip-classic");
  });

  test("prefers fresh events to the snapshot's", () => {
    expect(
      JSON.parse(
        runScript(calendarJson, JSON.stringify([createEvent("Fresh")])),
      ).entries[0].inlineText,
    ).toBe("10:00, Fresh");
  });

  test("holds no event title once access is revoked", () => {
    expect(runScript(calendarJson, "null")).not.toMatch(/stale/i);
  });

  test("ignores fresh events while the calendar setting is off", () => {
    expect(
      runScript(
        JSON.stringify(createSnapshot("calendar-letterpress")),
        JSON.stringify([createEvent("Fresh")]),
      ),
    ).not.toMatch(/fresh/i);
  });

  test("keeps a title with quotes and script text as text", () => {
    const title = '"); alert(`1`); </script> \\';
    expect(
      JSON.parse(runScript(calendarJson, JSON.stringify([createEvent(title)])))
        .entries[0].inlineText,
    ).toBe(`10:00, ${title}`);
  });
});
