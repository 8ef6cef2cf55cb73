export interface Links {
  /** False when no app on the phone takes this kind of address. */
  open: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
}
