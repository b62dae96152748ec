import type { DeskSettings } from "../../models/DeskSettings";
import { deskSettingsSchema } from "../../models/DeskSettings";
import type { WorldTime } from "../../models/WorldTime";
import { worldTimeSchema } from "../../models/WorldTime";
import type { Table } from "./table";

export const DESK_SETTINGS_TABLE: Table<DeskSettings> = {
  name: "desk_settings",
  schema: deskSettingsSchema,
  singletonId: "default",
  fields: {
    dimLevel: "number",
    redMode: "boolean",
    nightStart: "text",
    nightEnd: "text",
    autoNight: "boolean",
    autoRedMode: "boolean",
  },
};

export const WORLD_TIME_TABLE: Table<WorldTime> = {
  name: "world_times",
  schema: worldTimeSchema,
  orderBy: "position",
  fields: { id: "text", tz: "text", label: "text", position: "number" },
};
