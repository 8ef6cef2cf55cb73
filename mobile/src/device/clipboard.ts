import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copy: (text: string) => Promise<void>;
}

export const clipboard: Clipboard = {
  copy: async (text) => {
    await setStringAsync(text);
  },
};
