import common from "./common.json";
import notificationChannels from "./notificationChannels.json";
import setup from "./setup.json";

export const en = {
  common,
  notificationChannels,
  setup,
};
