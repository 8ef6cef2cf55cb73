import { openSettings, openURL } from 'expo-linking';

export interface Links {
  /** False when no app on the phone takes this kind of address. */
  open: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export const links: Links = {
  // Asking `canOpenURL` first would need every scheme declared in both manifests.
  open: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
