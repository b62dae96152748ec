import type { SurfaceAssignment } from "../../models/SurfaceAssignment";
import { surfaceAssignmentSchema } from "../../models/SurfaceAssignment";
import type { Table } from "./table";

export const ASSIGNMENT_TABLE: Table<SurfaceAssignment> = {
  name: "surface_assignments",
  schema: surfaceAssignmentSchema,
  optionalFields: ["goalId", "binScheduleId", "cityId"],
  fields: {
    id: "text",
    surface: "text",
    designId: "text",
    showSeconds: "boolean",
    hour24: "boolean",
    showEvents: "boolean",
    goalId: "text",
    binScheduleId: "text",
    cityId: "text",
    updatedAt: "text",
  },
};
