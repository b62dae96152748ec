import { DEVICE_KEY } from "../../../dev/browser/storageKeys";

/**
 * Opens `path` on a fresh install. `now` is an ISO instant, `device` holds fields
 * of DeviceState, and the other options go to Playwright's browser context.
 */
export async function openPreview(
  browser,
  { path = "", now = "2027-07-15T09:09:00Z", device = {}, ...options } = {},
) {
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/London",
    reducedMotion: "reduce",
    ...options,
  });
  context.setDefaultTimeout(30_000);
  await context.addInitScript(
    ([key, state]) => {
      if (location.protocol === "http:" && !localStorage.getItem(key)) {
        localStorage.setItem(key, JSON.stringify(state));
      }
    },
    [DEVICE_KEY, { clockOffsetMs: Date.parse(now) - Date.now(), ...device }],
  );
  const page = await context.newPage();
  await page.goto(`/${path}`);
  return page;
}

export function readDevice(page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key)),
    DEVICE_KEY,
  );
}

export function updateDevice(page, changes) {
  return page.evaluate(
    ([key, values]) => {
      const state = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...state, ...values }));
      window.dispatchEvent(new StorageEvent("storage", { key }));
    },
    [DEVICE_KEY, changes],
  );
}

/** Lets `durationMs` pass on the wall clock and the monotonic clock. */
export async function advanceTime(page, durationMs) {
  const { clockOffsetMs, bootMs = 0 } = await readDevice(page);
  await updateDevice(page, {
    clockOffsetMs: clockOffsetMs + durationMs,
    bootMs: bootMs - durationMs,
  });
}

/** `state` is "active" or "background". */
export function setAppState(page, state) {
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

export function press(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Confirms the open date picker with "YYYY-MM-DD" or "HH:mm". */
export async function pickValue(page, text) {
  await page.getByLabel("Picker value").fill(text);
  await press(page, "OK");
}
