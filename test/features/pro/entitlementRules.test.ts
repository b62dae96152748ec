import { DAY_MS } from "../../../src/core/time/constants";
import { getNextEntitlement } from "../../../src/features/pro/services/entitlementRules";

const START_MS = Date.parse("2027-07-15T09:00:00Z");
const PRO = { pro: true, transactionId: "t1" };
const OWNED = { status: "owned", transactionId: "t1" };
const ABSENT = { status: "notOwned", isConfirmed: false };

/** `answers` pairs each answer with its time in days. */
function applyAnswers(platform, answers) {
  return answers.reduce(
    (entitlement, [answer, dayCount]) =>
      getNextEntitlement(
        entitlement,
        answer,
        START_MS + dayCount * DAY_MS,
        platform,
      ),
    PRO,
  );
}

test.each([{ status: "unknown" }, { status: "pending" }, OWNED])(
  "$status leaves cached Pro as it is",
  (answer) => {
    expect(applyAnswers("android", [[answer, 0]])).toBe(PRO);
  },
);

test.each([{ status: "revoked" }, { status: "notOwned", isConfirmed: true }])(
  "%j removes Pro at once",
  (answer) => {
    expect(applyAnswers("ios", [[answer, 0]]).pro).toBe(false);
  },
);

test.each([
  [
    "two absences a day apart on Android",
    "android",
    [
      [ABSENT, 0],
      [ABSENT, 1],
    ],
    false,
  ],
  [
    "two absences within a day",
    "android",
    [
      [ABSENT, 0],
      [ABSENT, 0.99],
    ],
    true,
  ],
  [
    "absences on either side of an owned answer",
    "android",
    [
      [ABSENT, 0],
      [OWNED, 1],
      [ABSENT, 2],
    ],
    true,
  ],
  [
    "an absence and then an outage",
    "android",
    [
      [ABSENT, 0],
      [{ status: "unknown" }, 30],
    ],
    true,
  ],
  [
    "unconfirmed absences on iOS",
    "ios",
    [
      [ABSENT, 0],
      [ABSENT, 30],
    ],
    true,
  ],
])("%s", (_name, platform, answers, expectedPro) => {
  expect(applyAnswers(platform, answers).pro).toBe(expectedPro);
});
