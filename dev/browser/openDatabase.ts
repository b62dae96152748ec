import initialiseSqlJs from "sql.js";
import sqlWasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";

import type { SqlConnection } from "../../src/core/platform/types";
import type { Device } from "../standIns/device";
import { createSqlConnection } from "../standIns/sql";
import { DATABASE_KEY } from "./storageKeys";

/** Opens SQLite in memory and saves its bytes to localStorage, one character a byte, after each commit. */
export async function openDatabase(device: Device): Promise<SqlConnection> {
  const { Database } = await initialiseSqlJs({ locateFile: () => sqlWasmUrl });
  const storedBytes = Uint8Array.from(
    localStorage.getItem(DATABASE_KEY) ?? "",
    (character) => character.charCodeAt(0),
  );
  const database = new Database(storedBytes);
  return createSqlConnection(database, device, () => {
    const characters = Array.from(database.export(), (byte) =>
      String.fromCharCode(byte),
    );
    localStorage.setItem(DATABASE_KEY, characters.join(""));
  });
}
