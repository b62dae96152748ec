import { createClock, setSystemTime } from "../../../dev/standIns/clock";
import { createDevice } from "../../../dev/standIns/device";
import { createMinuteTicker } from "../../../src/core/platform/createMinuteTicker";

function startTicker() {
  jest.useFakeTimers({ now: Date.parse("2027-01-31T23:59:45Z") });
  const device = createDevice({});
  const ticker = createMinuteTicker(createClock(device));
  const listener = jest.fn();
  return { device, ticker, listener, unsubscribe: ticker.subscribe(listener) };
}

test("the first tick is on the minute boundary", () => {
  const { ticker, listener } = startTicker();
  jest.advanceTimersByTime(14_999);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(ticker.getReading().nowMs).toBe(Date.parse("2027-02-01T00:00:00Z"));
});

test("the reading keeps its identity within a minute", () => {
  const { ticker } = startTicker();
  const reading = ticker.getReading();
  jest.advanceTimersByTime(10_000);
  expect(ticker.getReading()).toBe(reading);
});

test("listeners share one timeout, which stops with the last of them", () => {
  const { ticker, unsubscribe } = startTicker();
  const unsubscribeSecond = ticker.subscribe(jest.fn());
  unsubscribe();
  expect(jest.getTimerCount()).toBe(1);
  unsubscribeSecond();
  expect(jest.getTimerCount()).toBe(0);
});

test("a change of the system time realigns the next tick", () => {
  const { device, listener } = startTicker();
  setSystemTime(device, Date.parse("2027-03-01T10:00:58Z"));
  listener.mockClear();
  jest.advanceTimersByTime(2000);
  expect(listener).toHaveBeenCalledTimes(1);
});
