import type { Browser, BrowserContextOptions, Page } from "playwright-core";

import { DEVICE_KEY } from "../browser/storageKeys";
import type { DeviceState } from "../standIns/device";

export interface PreviewOptions extends BrowserContextOptions {
  path?: string;
  /** ISO instant. */
  now?: string;
  device?: Partial<DeviceState>;
  /** Further initial entries of localStorage. */
  storage?: Record<string, string>;
  /** JavaScript source that runs before the app's. */
  initScript?: string;
}

/** Opens `path` on a fresh install of the preview at PREVIEW_URL. */
export async function openPreview(
  browser: Browser,
  {
    path = "",
    now = "2027-07-15T09:09:00Z",
    device,
    storage,
    initScript,
    ...options
  }: PreviewOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    reducedMotion: "reduce",
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const deviceState = {
    clockOffsetMs: Date.parse(now) - Date.now(),
    ...device,
  };
  await context.addInitScript(
    (entries) => {
      for (const [key, value] of Object.entries(entries)) {
        if (location.protocol === "http:" && !localStorage.getItem(key)) {
          localStorage.setItem(key, value);
        }
      }
    },
    { ...storage, [DEVICE_KEY]: JSON.stringify(deviceState) },
  );
  if (initScript) {
    await context.addInitScript(initScript);
  }
  const page = await context.newPage();
  await page.goto(`/${path}`);
  return page;
}

/** Returns the stored fields, which leave out those that still have their default. */
export function readDevice(page: Page): Promise<Partial<DeviceState>> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? "{}"),
    DEVICE_KEY,
  );
}

export function updateDevice(
  page: Page,
  changes: Partial<DeviceState>,
): Promise<void> {
  return page.evaluate(
    ([key, values]) => {
      const state = JSON.parse(localStorage.getItem(key) ?? "{}");
      localStorage.setItem(key, JSON.stringify({ ...state, ...values }));
      window.dispatchEvent(new StorageEvent("storage", { key }));
    },
    [DEVICE_KEY, changes] as const,
  );
}

/** Lets `durationMs` pass on the wall clock and the monotonic clock. */
export async function advanceTime(
  page: Page,
  durationMs: number,
): Promise<void> {
  const { clockOffsetMs = 0, bootMs = 0 } = await readDevice(page);
  await updateDevice(page, {
    clockOffsetMs: clockOffsetMs + durationMs,
    bootMs: bootMs - durationMs,
  });
}

export function setAppState(
  page: Page,
  state: "active" | "background",
): Promise<void> {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    state === "active" ? "visible" : "hidden",
  );
}

export function pressControl(
  page: Page,
  name: string,
  role: Parameters<Page["getByRole"]>[0] = "button",
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Confirms the open date picker with "YYYY-MM-DD" or "HH:mm". */
export async function pickValue(page: Page, text: string): Promise<void> {
  await page.getByLabel("Picker value").fill(text);
  await pressControl(page, "OK");
}
