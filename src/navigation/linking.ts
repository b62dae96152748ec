import type { LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import { SURFACES } from "../models/Surface";
import type { RootStackParamList } from "./routes";

const parse = {
  surface: (value: string) => SURFACES.find((surface) => surface === value),
};

/** Returns undefined unless `text` is a number of milliseconds that `Date` can represent. */
function parseInstantMs(text: string): number | undefined {
  return new Date(Number(text)).getTime() || undefined;
}

/** Widgets open mantel://design/<designId>?surface=<surface>, mantel://goals and mantel://bins. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["mantel://"],
  // The default gives up after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Gallery: { path: "", parse },
          MySetup: ":section(surfaces|goals|bins)",
          Tools: "tools",
          Settings: "settings",
        },
      },
      DesignDetail: { path: "design/:designId", parse },
      CityPicker: "cities/:designId",
      RecordPicker: "records/:designId",
      Wallpaper: {
        path: "wallpaper/:designId",
        parse: { previewMs: parseInstantMs },
      },
      GoalEditor: "goal/:goalId?",
      BinScheduleEditor: "bin-schedule/:scheduleId?",
      DeskClock: "desk-clock",
      PomodoroEditor: "pomodoro-lengths",
      Privacy: "privacy",
      Licences: "licences",
    },
  },
};
