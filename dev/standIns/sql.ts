import type { Database } from "sql.js";

import { createSerialQueue } from "../../src/core/async/createSerialQueue";
import type {
  SqlConnection,
  SqlExecutor,
  SqlRow,
} from "../../src/core/platform/types";
import type { Device } from "./device";

export function createSqlConnection(
  database: Database,
  device: Device,
  onCommit?: () => void,
): SqlConnection {
  const enqueue = createSerialQueue();
  const executor: SqlExecutor = {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows: SqlRow[] = [];
      try {
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
      } finally {
        statement.free();
      }
      return rows;
    },
  };

  return {
    execute: executor.execute,
    runTransaction: (work) =>
      enqueue(async () => {
        database.run("BEGIN");
        try {
          await work(executor);
          if (device.getState().isStorageFull) {
            throw new Error("database or disk is full");
          }
          database.run("COMMIT");
        } catch (error) {
          database.run("ROLLBACK");
          throw error;
        }
        onCommit?.();
      }),
  };
}
