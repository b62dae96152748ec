import alerts from "./alerts.json";
import bins from "./bins.json";
import calendar from "./calendar.json";
import common from "./common.json";
import deskClock from "./deskClock.json";
import gallery from "./gallery.json";
import goals from "./goals.json";
import notificationChannels from "./notificationChannels.json";
import pro from "./pro.json";
import settings from "./settings.json";
import setup from "./setup.json";
import timers from "./timers.json";
import wallpaper from "./wallpaper.json";
import widgets from "./widgets.json";

export const en = {
  alerts,
  bins,
  common,
  calendar,
  gallery,
  pro,
  settings,
  wallpaper,
  widgets,
  deskClock,
  goals,
  notificationChannels,
  setup,
  timers,
};
