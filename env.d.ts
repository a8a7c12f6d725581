declare namespace NodeJS {
  interface ProcessEnv {
    /** Compiled into the app at build time. See `.env.example`. */
    [name: `EXPO_PUBLIC_${string}`]: string | undefined;
    ADMOB_APP_ID?: string;
    SMS_AUTO_REPLY_ENABLED?: string;
  }
}
