import * as timelineScript from "../../../../src/faces/createTimelineJson";
import { refillTimelines } from "../../../../src/features/widgets/headless/refillTimelines";
import { getFreeDefaultDesign } from "../../../../src/models/Design";
import { EMPTY_SNAPSHOT } from "../../../../src/models/parseSnapshot";
import { createFakeTimelineStore } from "../../../fakes/createFakeTimelineStore";

const START_MS = Date.parse("2027-03-10T09:00:00Z");
const REQUEST_JSON = JSON.stringify({
  surface: "widget_m",
  size: { width: 340, height: 180 },
  displayScale: 2.625,
  startMs: START_MS + 42_000,
  timeZone: "Europe/London",
});
const EVENT = {
  title: "Dentist",
  start: "2027-03-10T15:00:00Z",
  end: "2027-03-10T16:00:00Z",
  allDay: false,
};
const CALENDAR_SNAPSHOT_JSON = JSON.stringify({
  ...EMPTY_SNAPSHOT,
  events: [],
});

async function runRefill({
  snapshotJson = null,
  requests = [REQUEST_JSON],
  permission = async () => "granted",
  next = async () => [EVENT],
} = {}) {
  const store = createFakeTimelineStore();
  await refillTimelines(
    {
      snapshotJson,
      refills: requests.map((requestJson, index) => ({
        refillId: index + 1,
        requestJson,
      })),
    },
    {
      store,
      events: { permission, next },
      loadEncoder: async () => ({ encodeLayer: () => ({ base64: "AAAA" }) }),
    },
  );
  return store;
}

async function getEventsJson(options) {
  const createTimelineJson = jest.spyOn(timelineScript, "createTimelineJson");
  await runRefill(options);
  return createTimelineJson.mock.calls[0][2];
}

afterEach(() => jest.restoreAllMocks());

test("stores an entry for each minute from the current one", async () => {
  const { entries } = (await runRefill()).timelines.get(1);
  expect(entries.map(({ startMs }) => startMs)).toEqual(
    Array.from({ length: 120 }, (_, index) => START_MS + index * 60_000),
  );
});

test("stores the image of every placement", async () => {
  const { images, timelines } = await runRefill();
  const expectedKeys = timelines
    .get(1)
    .entries.flatMap(({ placements }) =>
      placements.map(({ layerIndex }) => `1/${layerIndex}`),
    );
  expect(images.size).toBeGreaterThan(0);
  expect(new Set(images.keys())).toEqual(new Set(expectedKeys));
});

test.each([
  ["missing", null],
  ["damaged", '{"version":1,'],
  ["newer", JSON.stringify({ ...EMPTY_SNAPSHOT, version: 2 })],
])("stores the free default for a %s snapshot", async (_, snapshotJson) => {
  const { timelines } = await runRefill({ snapshotJson });
  expect(timelines.get(1).designId).toBe(getFreeDefaultDesign("widget_m").id);
});

test("continues with the next refill after a script error", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const { timelines } = await runRefill({ requests: ["{", REQUEST_JSON] });
  expect([...timelines.keys()]).toEqual([2]);
  expect(logError).toHaveBeenCalledTimes(1);
});

test("reads fresh events when the calendar is on", async () => {
  expect(await getEventsJson({ snapshotJson: CALENDAR_SNAPSHOT_JSON })).toBe(
    JSON.stringify([EVENT]),
  );
});

test("does not read the calendar when it is off", async () => {
  const next = jest.fn();
  await runRefill({ snapshotJson: JSON.stringify(EMPTY_SNAPSHOT), next });
  expect(next).not.toHaveBeenCalled();
});

test("removes the events when access was revoked", async () => {
  expect(
    await getEventsJson({
      snapshotJson: CALENDAR_SNAPSHOT_JSON,
      permission: async () => "denied",
    }),
  ).toBe("null");
});

test("keeps the snapshot's events when the calendar query fails", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const next = () => Promise.reject(new Error("provider died"));
  expect(
    await getEventsJson({ snapshotJson: CALENDAR_SNAPSHOT_JSON, next }),
  ).toBeNull();
});

test("refills without events when the permission query fails", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const permission = () => Promise.reject(new Error("provider died"));
  expect(
    await getEventsJson({ snapshotJson: CALENDAR_SNAPSHOT_JSON, permission }),
  ).toBe("null");
});
