import { createBilling } from "../../../../src/core/platform/phone/createBilling";

function createAnswer(status, fields = {}) {
  return { status, transactionId: "", isConfirmed: false, ...fields };
}

function createOfflineBilling() {
  const reject = () => Promise.reject(new Error("Connection failed: 2."));
  return createBilling({
    getLocalizedPrice: reject,
    buy: reject,
    restore: reject,
    queryEntitlement: reject,
  });
}

afterEach(() => jest.restoreAllMocks());

test("requests the price of the Pro product", async () => {
  const prices = { "app.mantel.clock.pro": "£7.99" };
  const billing = createBilling({
    getLocalizedPrice: async (id) => prices[id],
  });
  expect(await billing.getProduct()).toEqual({ localizedPrice: "£7.99" });
});

test.each([
  [
    createAnswer("owned", { transactionId: "GPA.1" }),
    { status: "owned", transactionId: "GPA.1" },
  ],
  [createAnswer("notOwned"), { status: "notOwned", isConfirmed: false }],
  [
    createAnswer("notOwned", { isConfirmed: true }),
    { status: "notOwned", isConfirmed: true },
  ],
  [createAnswer("revoked"), { status: "revoked" }],
  [createAnswer("pending"), { status: "pending" }],
  [createAnswer("unrecognised"), { status: "unknown" }],
])("converts the native answer %j", async (answer, expected) => {
  const billing = createBilling({ queryEntitlement: async () => answer });
  expect(await billing.currentEntitlement()).toEqual(expected);
});

test("resolves a cancelled purchase", async () => {
  const billing = createBilling({ buy: async () => createAnswer("cancelled") });
  expect(await billing.buy()).toEqual({ status: "cancelled" });
});

test.each(["getProduct", "buy"])(
  '%s rejects with "unavailable" during an outage',
  async (method) => {
    await expect(createOfflineBilling()[method]()).rejects.toThrow(
      /^unavailable$/,
    );
  },
);

test.each(["restore", "currentEntitlement"])(
  '%s resolves "unknown" during an outage',
  async (method) => {
    jest.spyOn(console, "warn").mockImplementation();
    expect(await createOfflineBilling()[method]()).toEqual({
      status: "unknown",
    });
  },
);

test("reports entitlement changes until unsubscribed", () => {
  const handlers = new Set();
  const billing = createBilling({
    onEntitlementChange(handler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);
  handlers.forEach((handler) => handler(createAnswer("revoked")));
  unsubscribe();
  handlers.forEach((handler) => handler(createAnswer("pending")));
  expect(listener.mock.calls).toEqual([[{ status: "revoked" }]]);
});
