import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Surface } from "../models/Surface";

export const SETUP_SECTIONS = ["surfaces", "goals", "bins"] as const;

export type SetupSection = (typeof SETUP_SECTIONS)[number];

export type TabParamList = {
  Gallery: { surface?: Surface } | undefined;
  MySetup: { section?: SetupSection } | undefined;
  Tools: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `recordId` is the id of the chosen goal or bin schedule. */
  DesignDetail: { designId: string; surface?: Surface; recordId?: string };
  CityPicker: { designId: string };
  RecordPicker: { designId: string; recordId?: string };
  Wallpaper: { designId: string; previewMs?: number };
  GoalEditor: { goalId?: string } | undefined;
  BinScheduleEditor: { scheduleId?: string } | undefined;
  DeskClock: undefined;
  PomodoroEditor: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
