import common from "./common.json";
import setup from "./setup.json";

export const en = {
  common,
  setup,
};
