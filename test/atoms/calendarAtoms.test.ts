import {
  calendarEventsAtom,
  calendarStatusAtom,
  refreshCalendarAtom,
  setCalendarEnabledAtom,
} from "../../src/atoms/calendarAtoms";
import { createFakePhone } from "../fakes/createFakePhone";
import { createLoadedStore } from "../fakes/createLoadedStore";

test("no event reaches the database or the preferences", async () => {
  const phone = await createFakePhone();
  const store = await createLoadedStore(phone);
  await store.set(setCalendarEnabledAtom, true);
  const [{ title }] = store.get(calendarEventsAtom);
  expect(Buffer.from(phone.database.export()).includes(title)).toBe(false);
  expect(JSON.stringify(phone.device.getState().preferences)).not.toContain(
    title,
  );
});

test("a slow read does not bring events back after access is turned off", async () => {
  const phone = await createFakePhone();
  const store = await createLoadedStore(phone);
  await store.set(setCalendarEnabledAtom, true);
  const events = store.get(calendarEventsAtom);
  let finishRead;
  phone.services.events.next = () =>
    new Promise((resolve) => (finishRead = resolve));
  const refresh = store.set(refreshCalendarAtom);
  await store.set(setCalendarEnabledAtom, false);
  finishRead(events);
  await refresh;
  expect(store.get(calendarEventsAtom)).toBeNull();
});

test("the foreground refresh after a refused prompt keeps the denied status", async () => {
  const store = await createLoadedStore(
    await createFakePhone({ promptAnswer: "denied" }),
  );
  await store.set(setCalendarEnabledAtom, true);
  await store.set(refreshCalendarAtom);
  expect(store.get(calendarStatusAtom)).toBe("denied");
});
