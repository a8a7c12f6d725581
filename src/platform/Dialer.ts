export interface ContactNumber {
  name: string;
  phoneNumber: string;
}

export interface Dialer {
  /** Shows the system's picker, which needs no contacts permission. Null if the user cancels. */
  pickContactNumber: () => Promise<ContactNumber | null>;
  /** Needs the `placeCalls` permission. */
  placeCall: (phoneNumber: string, options: { isSpeakerOn: boolean }) => Promise<void>;
  /** Opens the phone app with `phoneNumber` filled in. Returns false if there is no phone app. */
  openDialer: (phoneNumber: string) => Promise<boolean>;
}
