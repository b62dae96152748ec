import {
  binSchedulesAtom,
  deleteBinScheduleAtom,
  saveBinScheduleAtom,
} from "../../src/atoms/binScheduleAtoms";
import {
  deleteGoalAtom,
  goalsAtom,
  saveGoalAtom,
} from "../../src/atoms/goalAtoms";
import { createLoadedStore } from "../fakes/createLoadedStore";
import { createVersion1Phone } from "../fixtures/createVersion1Phone";

let phone;
let store;

beforeEach(async () => {
  phone = await createVersion1Phone();
  store = await createLoadedStore(phone);
});

async function readAfterRelaunch(recordsAtom) {
  return (await createLoadedStore(phone)).get(recordsAtom);
}

test.each(["'); DROP TABLE goals; --", "رحلة", "1984", "👩‍👩‍👧 “day”"])(
  "the title %s is stored as typed",
  async (title) => {
    await store.set(saveGoalAtom, { ...store.get(goalsAtom)[0], title });
    expect((await readAfterRelaunch(goalsAtom))[0].title).toBe(title);
  },
);

test("a deleted goal stays deleted", async () => {
  await store.set(deleteGoalAtom, "goal-1");
  expect((await readAfterRelaunch(goalsAtom)).map(({ id }) => id)).toEqual([
    "goal-2",
  ]);
});

test.each([
  [500, goalsAtom, saveGoalAtom],
  [50, binSchedulesAtom, saveBinScheduleAtom],
])(
  "concurrent saves stop at the limit of %i",
  async (limit, recordsAtom, saveAtom) => {
    const [record] = store.get(recordsAtom);
    const results = await Promise.all(
      Array.from({ length: limit }, (_, index) =>
        store.set(saveAtom, { ...record, id: `copy-${index}` }),
      ),
    );
    expect(results.at(-1)).toBe("limitReached");
    expect(store.get(recordsAtom)).toHaveLength(limit);
  },
);

test("bins keep the order in which they were saved", async () => {
  const [schedule] = store.get(binSchedulesAtom);
  const reordered = { ...schedule, bins: [...schedule.bins].reverse() };
  await store.set(saveBinScheduleAtom, reordered);
  expect(await readAfterRelaunch(binSchedulesAtom)).toEqual([reordered]);
});

test("a schedule write that fails midway keeps the old bins", async () => {
  const [schedule] = store.get(binSchedulesAtom);
  phone.database.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON bins BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );
  await expect(
    store.set(saveBinScheduleAtom, { ...schedule, name: "Flat" }),
  ).rejects.toThrow("disk I/O error");
  expect(await readAfterRelaunch(binSchedulesAtom)).toEqual([schedule]);
});

test("deleting a schedule deletes its bins", async () => {
  await store.set(deleteBinScheduleAtom, "schedule-1");
  expect(await phone.services.sql.execute("SELECT * FROM bins")).toEqual([]);
});
