/** Maps records to rows. A field `targetAt` is stored in the column `target_at`. */
import * as v from "valibot";

import type { SqlExecutor, SqlRow, SqlValue } from "../platform/types";

type FieldType = "text" | "number" | "boolean" | "json";

export interface Table<Item> {
  name: string;
  schema: v.GenericSchema<Item>;
  fields: Record<keyof Item & string, FieldType>;
  /** Fields that are absent, rather than null, when their column is NULL. */
  optionalFields?: string[];
  /** SQL for the ORDER BY clause. Default "rowid". */
  orderBy?: string;
  /** The `id` of the only row, for a table whose record has no id. */
  singletonId?: string;
}

export interface ReadResult<Item> {
  records: Item[];
  /** Rows that failed validation. They stay in the database. */
  damagedCount: number;
}

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function encodeValue(value: unknown, type: FieldType): SqlValue {
  if (value === undefined || value === null) {
    return null;
  }
  if (type === "json") {
    return JSON.stringify(value);
  }
  return type === "text" ? String(value) : Number(value);
}

/** Leaves a malformed value as it is, for the schema to reject. */
function decodeValue(value: SqlValue, type: FieldType): unknown {
  if (type === "boolean" && (value === 0 || value === 1)) {
    return value === 1;
  }
  if (type === "json") {
    try {
      return JSON.parse(String(value));
    } catch {
      return value;
    }
  }
  return value;
}

function parseRows<Item>(table: Table<Item>, rows: SqlRow[]): ReadResult<Item> {
  const columns = Object.entries<FieldType>(table.fields).map(
    ([fieldName, type]) => ({ fieldName, type, name: toColumnName(fieldName) }),
  );
  const records = rows.flatMap((row) => {
    const candidate: Record<string, unknown> = {};
    for (const { fieldName, type, name } of columns) {
      const value = row[name];
      if (value !== null || !table.optionalFields?.includes(fieldName)) {
        candidate[fieldName] = decodeValue(value, type);
      }
    }
    const result = v.safeParse(table.schema, candidate);
    return result.success ? [result.output] : [];
  });
  return { records, damagedCount: rows.length - records.length };
}

export async function readRecords<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
): Promise<ReadResult<Item>> {
  const rows = await executor.execute(
    `SELECT * FROM ${table.name} ORDER BY ${table.orderBy ?? "rowid"}`,
  );
  return parseRows(table, rows);
}

/** Inserts `record`, or updates the row with its id. Throws if `record` fails the table's schema. */
export async function writeRecord<Item>(
  executor: SqlExecutor,
  table: Table<Item>,
  record: Item,
): Promise<void> {
  const validRecord = v.parse(table.schema, record);
  const row: SqlRow = table.singletonId ? { id: table.singletonId } : {};
  for (const [fieldName, type] of Object.entries<FieldType>(table.fields)) {
    row[toColumnName(fieldName)] = encodeValue(
      validRecord[fieldName as keyof Item],
      type,
    );
  }
  const columnNames = Object.keys(row);
  await executor.execute(
    `INSERT INTO ${table.name} (${columnNames.join(", ")})
     VALUES (${columnNames.map(() => "?").join(", ")})
     ON CONFLICT (id) DO UPDATE SET
     ${columnNames.map((name) => `${name} = excluded.${name}`).join(", ")}`,
    Object.values(row),
  );
}

export async function deleteRecord(
  executor: SqlExecutor,
  table: { name: string },
  id: string,
): Promise<void> {
  await executor.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
