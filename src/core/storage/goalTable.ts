import type { Goal } from "../../models/Goal";
import { goalSchema } from "../../models/Goal";
import type { Table } from "./table";

export const GOAL_TABLE: Table<Goal> = {
  name: "goals",
  schema: goalSchema,
  fields: {
    id: "text",
    title: "text",
    targetAt: "text",
    repeat: "text",
    createdAt: "text",
  },
};
