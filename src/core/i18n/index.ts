import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/**
 * Each JSON file is a namespace. Hermes has no Intl.PluralRules, where i18next
 * falls back to `_one` for a count of 1 and `_other` for the rest, which suits English.
 */
export const i18n = createInstance({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

i18n.use(initReactI18next).init();
