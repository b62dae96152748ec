import type { DB } from "@op-engineering/op-sqlite";

import type { SqlConnection, SqlExecutor, SqlRow } from "../types";

type Database = Pick<DB, "execute" | "transaction">;

function createExecutor(target: Pick<DB, "execute">): SqlExecutor {
  return {
    async execute(sql, parameters) {
      const { rows } = await target.execute(sql, parameters);
      // The schema has no BLOB column, so every value is a `SqlValue`.
      return rows as SqlRow[];
    },
  };
}

/** Opens the database on first use, so that a failure to open it rejects a query instead of crashing the launch. */
export function createSqlConnection(
  openDatabase: () => Database,
): SqlConnection {
  let database: Database | undefined;

  function getDatabase(): Database {
    database ??= openDatabase();
    return database;
  }

  return {
    execute: async (sql, parameters) =>
      createExecutor(getDatabase()).execute(sql, parameters),
    runTransaction: async (work) =>
      getDatabase().transaction((transaction) =>
        work(createExecutor(transaction)),
      ),
  };
}
