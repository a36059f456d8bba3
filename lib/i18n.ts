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

const TIME_FORMATS = {
  short: { day: "numeric", month: "short" },
  long: { day: "numeric", month: "long", year: "numeric" },
  weekday: { weekday: "long", day: "numeric", month: "long" },
} as const;

// A formatter takes far longer to make than to use.
const formatters: Record<string, Intl.DateTimeFormat> = {};

export function formatTime(time: number, language: string, format: keyof typeof TIME_FORMATS): string {
  const locale = language === "tr" ? "tr-TR" : "en-GB";
  // A formatter keeps the time zone that it was made in, and the learner may have travelled since.
  const zone = new Date(time).getTimezoneOffset();
  return (formatters[`${locale} ${format} ${zone}`] ??= new Intl.DateTimeFormat(
    locale,
    TIME_FORMATS[format],
  )).format(time);
}
