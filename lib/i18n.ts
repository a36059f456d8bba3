import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "@/locales/en.json";
import tr from "@/locales/tr.json";
import type { Language } from "./rules/records";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const DEVICE_LANGUAGE: Language = getLocales()[0]?.languageCode === "tr" ? "tr" : "en";

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: DEVICE_LANGUAGE,
  initAsync: false,
  resources: { en: { translation: en }, tr: { translation: tr satisfies typeof en } },
  // React draws strings as text, so escaping them would show the escapes.
  interpolation: { escapeValue: false },
});

export function formatTime(time: number, language: string, format: Intl.DateTimeFormatOptions): string {
  return new Date(time).toLocaleString(language === "tr" ? "tr-TR" : "en-GB", format);
}

export const LONG_DATE: Intl.DateTimeFormatOptions = { day: "numeric", month: "long", year: "numeric" };
