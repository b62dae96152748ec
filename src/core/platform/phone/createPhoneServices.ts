import { open } from "@op-engineering/op-sqlite";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import * as keepAwake from "@sayem314/react-native-keep-awake";
import { Linking, Platform } from "react-native";
import { Dirs, FileSystem } from "react-native-file-access";
import * as localize from "react-native-localize";
import notifyKit from "react-native-notify-kit";

import { i18n } from "../../i18n";
import NativeBilling from "../native/NativeBilling";
import NativeClock from "../native/NativeClock";
import NativeDisplay from "../native/NativeDisplay";
import NativeEvents from "../native/NativeEvents";
import NativeWidgetBridge from "../native/NativeWidgetBridge";
import type { Services } from "../types";
import { createBilling } from "./createBilling";
import { createClock } from "./createClock";
import { createDisplay } from "./createDisplay";
import { createEvents } from "./createEvents";
import { createNotifier } from "./createNotifier";
import { createPhotoLibrary } from "./createPhotoLibrary";
import { createSqlConnection } from "./createSqlConnection";
import { createWidgetBridge } from "./createWidgetBridge";
import { loadFonts } from "./loadFonts";
import { PhoneDatePicker } from "./PhoneDatePicker";
import { requestPhotoPermission } from "./requestPhotoPermission";

export function createPhoneServices(): Services {
  const isAndroid = Platform.OS === "android";
  const preferences = createAsyncStorage("preferences");

  return {
    billing: createBilling(NativeBilling),
    notifier: createNotifier({
      library: notifyKit,
      preferences,
      isAndroid,
      getChannelName: (channelId) =>
        i18n.t(channelId, { ns: "notificationChannels" }),
    }),
    events: createEvents(NativeEvents),
    photoLibrary: createPhotoLibrary({
      cameraRoll: CameraRoll,
      fileSystem: FileSystem,
      cacheDirectory: Dirs.CacheDir,
      requestPermission: requestPhotoPermission,
    }),
    sql: createSqlConnection(() => open({ name: "mantel.sqlite" })),
    preferences,
    widgetBridge: createWidgetBridge(
      NativeWidgetBridge,
      isAndroid ? "android" : "ios",
    ),
    clock: createClock(NativeClock, localize),
    display: createDisplay(NativeDisplay, keepAwake),
    systemSettings: { open: () => Linking.openSettings() },
    DatePicker: PhoneDatePicker,
    loadFonts,
  };
}
