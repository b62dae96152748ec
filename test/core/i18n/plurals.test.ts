import { i18n } from "../../../src/core/i18n";

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  delete Intl.PluralRules;
  expect(
    [1, 2].map((count) => i18n.t("gallery:designCount", { count })),
  ).toEqual(["1 design", "2 designs"]);
});
