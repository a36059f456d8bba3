import type { ExpoConfig } from "expo/config";
import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "app.readingpractice.exam";
const VIOLET = "#8418d8";
const RECORDS_DATABASE_MB = 64;

/** AsyncStorage stops at 6 MB on Android unless told otherwise. */
const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((item) => item.type !== "property" || item.key !== key);
    gradle.modResults = [...others, { type: "property", key, value: String(RECORDS_DATABASE_MB) }];
    return gradle;
  });

const config: ExpoConfig = {
  name: "Reading Practice",
  slug: "reading-practice",
  scheme: "readingpractice",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: VIOLET,
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.gms.permission.AD_ID",
    ],
  },
  web: { output: "single", name: "English Reading Exam Practice", favicon: "./assets/icon.png" },
  plugins: [
    // The benchmark exports its bare app from another folder of routes.
    ["expo-router", { root: process.env.APP_ROUTES ?? "app", sitemap: false }],
    "expo-font",
    ["expo-notifications", { icon: "./assets/mark.png", color: VIOLET }],
    ["expo-localization", { supportedLocales: ["tr", "en"] }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: VIOLET,
        dark: { backgroundColor: "#09090b" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default withRoomForRecords(config);
