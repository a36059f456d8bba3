import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "app.readingpractice.exam";
const TURKISH_NAME = "Okuma Pratiği";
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

/** The reminder is local, and a free Apple account can't sign the push entitlement that its library adds. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

const config: ExpoConfig = {
  name: "Reading Practice",
  slug: "reading-practice",
  scheme: "readingpractice",
  version,
  locales: { tr: { ios: { CFBundleDisplayName: TURKISH_NAME }, android: { app_name: TURKISH_NAME } } },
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
    ["expo-router", { sitemap: false }],
    "expo-font",
    // iOS 27 ends an app at launch unless it has a scene manifest.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-notifications", { icon: "./assets/notification.png", color: VIOLET }],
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

export default withoutPush(withRoomForRecords(config));
