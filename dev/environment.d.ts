// The environment variables that the tooling reads. Expo's type declarations give every other one the type any.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EXPO_PUBLIC_API_URL?: string;
    GOOGLE_SERVICES_FILE?: string;
    LAN_ADDRESS?: string;
    PATH?: string;
    TEST_API_URL?: string;
    TEST_PREVIEW_URL?: string;
  }
}
