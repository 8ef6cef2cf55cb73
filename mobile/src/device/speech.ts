import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

export interface Speech {
  /** Interrupts whatever is being said. */
  speak: (text: string, languageTag: string) => Promise<void>;
  stop: () => Promise<void>;
}

const UNHURRIED_RATE = 0.9;

export const speech: Speech = {
  speak: async (text, languageTag) => {
    await stop();
    speak(text, {
      // On Android the library ignores a tag that has a region.
      language: Platform.OS === 'android' ? languageTag.split('-')[0] : languageTag,
      rate: UNHURRIED_RATE,
      // The app's own audio session is muted by an iPhone's silent switch.
      useApplicationAudioSession: false,
    });
  },
  stop,
};
