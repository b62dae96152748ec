import type { SqlConnection } from "../platform/types";
import { MIGRATIONS } from "./migrations";

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
}

/** Applies each pending migration in its own transaction. Throws NewerDatabaseError without writing. */
export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const [row] = await sql.execute("PRAGMA user_version");
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion);
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index += 1) {
    await sql.runTransaction(async (executor) => {
      for (const statement of MIGRATIONS[index]) {
        await executor.execute(statement);
      }
      await executor.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
