import {
  assignDesignAtom,
  assignmentsAtom,
} from "../../src/atoms/assignmentAtoms";
import { createDefaultAssignment } from "../../src/models/parseSnapshot";
import { createFakePhone } from "../fakes/createFakePhone";
import { createLoadedStore } from "../fakes/createLoadedStore";

function createAssignments(designId, surfaces) {
  return surfaces.map((surface) => ({
    ...createDefaultAssignment(surface, true),
    designId,
  }));
}

function getSurfacesShowing(store, designId) {
  return store
    .get(assignmentsAtom)
    .filter((assignment) => assignment.designId === designId)
    .map(({ surface }) => surface);
}

test("assignments survive a relaunch", async () => {
  const phone = await createFakePhone();
  const store = await createLoadedStore(phone);
  await store.set(
    assignDesignAtom,
    createAssignments("nixie-veridian", ["widget_s", "desk"]),
  );
  expect(
    getSurfacesShowing(await createLoadedStore(phone), "nixie-veridian"),
  ).toEqual(["widget_s", "desk"]);
});

test("one locked surface refuses the whole request", async () => {
  const { services } = await createFakePhone();
  const store = await createLoadedStore({ services });
  const result = await store.set(
    assignDesignAtom,
    createAssignments("nixie-veridian", ["widget_s", "lock"]),
  );
  expect(result).toBe("locked");
  expect(
    await services.sql.execute("SELECT * FROM surface_assignments"),
  ).toEqual([]);
});

test("an unsupported surface is rejected", async () => {
  const store = await createLoadedStore(await createFakePhone());
  await expect(
    store.set(assignDesignAtom, createAssignments("flip-hinge", ["desk"])),
  ).rejects.toThrow('does not support surface "desk"');
});

test("a write that fails midway changes no surface", async () => {
  const phone = await createFakePhone();
  phone.database.exec(`CREATE TRIGGER fail BEFORE INSERT ON surface_assignments
    WHEN NEW.surface = 'desk' BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
  const store = await createLoadedStore(phone);
  await expect(
    store.set(
      assignDesignAtom,
      createAssignments("nixie-veridian", ["widget_s", "desk"]),
    ),
  ).rejects.toThrow("disk I/O error");
  expect(getSurfacesShowing(store, "nixie-veridian")).toEqual([]);
  expect(
    getSurfacesShowing(await createLoadedStore(phone), "nixie-veridian"),
  ).toEqual([]);
});

test("the defaults start from the phone's 12-hour setting", async () => {
  const store = await createLoadedStore(
    await createFakePhone({ uses24HourClock: false }),
  );
  expect(store.get(assignmentsAtom).map(({ hour24 }) => hour24)).toEqual(
    Array(7).fill(false),
  );
});
