import { createRoot } from "react-dom/client";

import { App } from "../../src/app/App";
import type { Services } from "../../src/core/platform/types";
import { createStandIns } from "../standIns/createStandIns";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { loadFonts, registerInterfaceFonts } from "./fonts";
import { openDatabase } from "./openDatabase";
import { openDevice } from "./openDevice";

function downloadImage(uri: string) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = "mantel-wallpaper";
  link.click();
}

export async function mountApp(container: Element): Promise<void> {
  registerInterfaceFonts();
  const device = openDevice();
  const services: Services = {
    ...createStandIns(device, downloadImage),
    sql: await openDatabase(device),
    DatePicker: BrowserDatePicker,
    loadFonts,
  };
  createRoot(container).render(<App services={services} />);
}
