import { assignmentsAtom } from "../../../src/atoms/assignmentAtoms";
import {
  binSchedulesAtom,
  saveBinScheduleAtom,
} from "../../../src/atoms/binScheduleAtoms";
import { goalsAtom } from "../../../src/atoms/goalAtoms";
import { damagedRowCountAtom } from "../../../src/atoms/storageAtoms";
import { createLoadedStore } from "../../fakes/createLoadedStore";
import { createVersion1Phone } from "../../fixtures/createVersion1Phone";

async function loadStoreAfter(statement) {
  const phone = await createVersion1Phone();
  phone.database.exec(statement);
  const countRows = async (table) =>
    (await phone.services.sql.execute(`SELECT id FROM ${table}`)).length;
  return { store: await createLoadedStore(phone), countRows };
}

test.each([
  ["goals", "target_at = 'soon'"],
  ["bins", "weekday = 9"],
  ["bin_schedules", "name = ''"],
  ["surface_assignments", "hour24 = 7"],
  ["timer_sessions", "laps = '[1,'"],
  ["entitlement", "pro = 'yes'"],
])("a damaged row of %s is counted and kept", async (table, change) => {
  const intact = await loadStoreAfter("");
  const { store, countRows } = await loadStoreAfter(
    `UPDATE ${table} SET ${change} WHERE rowid = 1`,
  );
  expect(store.get(damagedRowCountAtom)).toBe(1);
  expect(await countRows(table)).toBe(await intact.countRows(table));
});

test("the rows beside a damaged one still load", async () => {
  const { store } = await loadStoreAfter(
    "UPDATE goals SET repeat = 'daily' WHERE rowid = 1",
  );
  expect(store.get(goalsAtom).map(({ id }) => id)).toEqual(["goal-2"]);
});

test("saving a schedule keeps its damaged bin", async () => {
  const { store, countRows } = await loadStoreAfter(
    "UPDATE bins SET colour = 'blue' WHERE rowid = 1",
  );
  await store.set(saveBinScheduleAtom, {
    ...store.get(binSchedulesAtom)[0],
    name: "Flat",
  });
  expect(await countRows("bins")).toBe(2);
});

test("an assignment to an unknown design shows the free default and is kept", async () => {
  const { store, countRows } = await loadStoreAfter(
    "UPDATE surface_assignments SET design_id = 'flip-future'",
  );
  expect(store.get(assignmentsAtom)[0].designId).toBe("flip-classic");
  expect(
    await countRows("surface_assignments WHERE design_id = 'flip-future'"),
  ).toBe(4);
});
