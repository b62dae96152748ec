import initialiseSqlJs from "sql.js";

import { createStandIns } from "../../dev/standIns/createStandIns";
import { createDevice } from "../../dev/standIns/device";
import { createSqlConnection } from "../../dev/standIns/sql";
import { migrateDatabase } from "../../src/core/storage/migrateDatabase";

/**
 * Returns fake services over a migrated in-memory SQLite database, or over the SQL in `databaseDump`.
 * `now` is an ISO instant. The other options are fields of DeviceState.
 */
export async function createFakePhone({
  now = "2027-07-15T09:09:00Z",
  databaseDump = undefined,
  ...deviceState
} = {}) {
  const device = createDevice({
    clockOffsetMs: Date.parse(now) - Date.now(),
    bootMs: Date.now(),
    ...deviceState,
  });
  const database = new (await initialiseSqlJs()).Database();
  if (databaseDump === undefined) {
    await migrateDatabase(createSqlConnection(database, createDevice({})));
  } else {
    database.exec(databaseDump);
  }
  const savedImages = [];
  const services = {
    ...createStandIns(device, (uri) => savedImages.push(uri)),
    sql: createSqlConnection(database, device),
  };
  return { device, database, services, savedImages };
}

export function readSnapshot({ device }) {
  return JSON.parse(device.getState().snapshotJson);
}
