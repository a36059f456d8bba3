declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_CATALOGUE_URL?: string;
    EXPO_PUBLIC_CATALOGUE_PORT?: string;
    BENCH_RUNS?: string;
    CHROMIUM_PATH?: string;
    HOST?: string;
    PATH?: string;
    PORT?: string;
    REAL_LIBRARY?: string;
  }
}
