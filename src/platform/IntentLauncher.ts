export interface IntentActivity {
  packageName: string;
  isOwnPackage: boolean;
  isExported: boolean;
  /** The permission that an app needs to start the activity. */
  permission: string | null;
}

/** An intent URI as Android parses and resolves it. */
export interface IntentDescription {
  action: string | null;
  dataScheme: string | null;
  /** The decoded data URI between its scheme and its fragment. */
  dataSchemeSpecificPart: string | null;
  /** Whether the data URI names a content provider of this app. */
  hasOwnProviderData: boolean;
  /** `Intent.FLAG_*` bits. */
  flags: number;
  /** Every activity that the intent can start. */
  activities: IntentActivity[];
}

/** Each method that starts an activity returns false if no app handles the request. */
export interface IntentLauncher {
  /** Null if `intentUri` is malformed. */
  describeIntent: (intentUri: string) => Promise<IntentDescription | null>;
  /** Starts the intent that `describeIntent` describes, with `flags` in place of its own. Checks nothing. */
  startIntent: (intentUri: string, flags: number) => Promise<boolean>;
  /** Starts the voice assistant or voice dialer, or else the voice search. */
  startVoiceCommand: () => Promise<boolean>;
  /** The package that `openUri` would start: an app, or the system's chooser. Null if there is none. */
  resolveUriHandler: (uri: string) => Promise<string | null>;
  /** With a null `packageName`, Android chooses the app. */
  openUri: (uri: string, packageName: string | null) => Promise<boolean>;
}
