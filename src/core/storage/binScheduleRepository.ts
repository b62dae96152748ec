import * as v from "valibot";

import type { BinSchedule } from "../../models/BinSchedule";
import { binScheduleSchema, binSchema } from "../../models/BinSchedule";
import type { SqlExecutor } from "../platform/types";
import type { ReadResult, Table } from "./table";
import { deleteRecord, readRecords, writeRecord } from "./table";

const storedBinSchema = v.object({
  ...binSchema.entries,
  scheduleId: v.string(),
  position: v.pipe(v.number(), v.integer()),
});

export const BIN_SCHEDULE_TABLE: Table<Omit<BinSchedule, "bins">> = {
  name: "bin_schedules",
  schema: v.omit(binScheduleSchema, ["bins"]),
  fields: { id: "text", name: "text", reminderTime: "text", createdAt: "text" },
};

const BIN_TABLE: Table<v.InferOutput<typeof storedBinSchema>> = {
  name: "bins",
  schema: storedBinSchema,
  orderBy: "position",
  fields: {
    id: "text",
    scheduleId: "text",
    label: "text",
    colour: "text",
    weekday: "number",
    everyWeeks: "number",
    firstDate: "text",
    position: "number",
  },
};

/** Leaves out damaged bins, and schedules that have no readable bin. */
export async function readBinSchedules(
  executor: SqlExecutor,
): Promise<ReadResult<BinSchedule>> {
  const schedules = await readRecords(executor, BIN_SCHEDULE_TABLE);
  const bins = await readRecords(executor, BIN_TABLE);
  const records = schedules.records
    .map((schedule) => ({
      ...schedule,
      bins: bins.records
        .filter(({ scheduleId }) => scheduleId === schedule.id)
        .map(({ scheduleId: _id, position: _position, ...bin }) => bin),
    }))
    .filter((schedule) => schedule.bins.length > 0);
  return { records, damagedCount: schedules.damagedCount + bins.damagedCount };
}

/** Replaces only the bins of `previous`, so a damaged bin that the user never saw stays in the database. */
export async function writeBinSchedule(
  executor: SqlExecutor,
  { bins, ...schedule }: BinSchedule,
  previous: BinSchedule | undefined,
): Promise<void> {
  await writeRecord(executor, BIN_SCHEDULE_TABLE, schedule);
  for (const bin of previous?.bins ?? []) {
    await deleteRecord(executor, BIN_TABLE, bin.id);
  }
  for (const [position, bin] of bins.entries()) {
    await writeRecord(executor, BIN_TABLE, {
      ...bin,
      scheduleId: schedule.id,
      position,
    });
  }
}

export async function deleteBinSchedule(
  executor: SqlExecutor,
  scheduleId: string,
): Promise<void> {
  await executor.execute("DELETE FROM bins WHERE schedule_id = ?", [
    scheduleId,
  ]);
  await deleteRecord(executor, BIN_SCHEDULE_TABLE, scheduleId);
}
