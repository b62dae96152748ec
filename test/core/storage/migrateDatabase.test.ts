import { snapshotAtom } from "../../../src/atoms/snapshotAtom";
import { damagedRowCountAtom } from "../../../src/atoms/storageAtoms";
import {
  migrateDatabase,
  NewerDatabaseError,
} from "../../../src/core/storage/migrateDatabase";
import { MIGRATIONS } from "../../../src/core/storage/migrations";
import { parseSnapshot } from "../../../src/models/parseSnapshot";
import { createFakePhone } from "../../fakes/createFakePhone";
import { createLoadedStore } from "../../fakes/createLoadedStore";
import { createVersion1Phone } from "../../fixtures/createVersion1Phone";
import { readFixture } from "../../fixtures/readFixture";

test("an empty database migrates to the latest version", async () => {
  const { services } = await createFakePhone({ databaseDump: "" });
  await migrateDatabase(services.sql);
  expect(await services.sql.execute("PRAGMA user_version")).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test("a migration that fails midway leaves no table behind", async () => {
  const { services } = await createFakePhone({
    databaseDump: "CREATE TABLE bins (id)",
  });
  await expect(migrateDatabase(services.sql)).rejects.toThrow("already exists");
  expect(await services.sql.execute("SELECT name FROM sqlite_master")).toEqual([
    { name: "bins" },
  ]);
});

test("a newer database is refused and its bytes are unchanged", async () => {
  const { services, database } = await createVersion1Phone();
  database.exec("PRAGMA user_version = 99");
  const bytes = database.export();
  await expect(migrateDatabase(services.sql)).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(database.export()).toEqual(bytes);
});

test("every row of a version 1 database is readable", async () => {
  const store = await createLoadedStore(await createVersion1Phone());
  expect(store.get(damagedRowCountAtom)).toBe(0);
});

test("a version 1 database gives the version 1 snapshot", async () => {
  const store = await createLoadedStore(await createVersion1Phone());
  expect(store.get(snapshotAtom)).toEqual(
    parseSnapshot(readFixture("snapshotVersion1.json")),
  );
});
