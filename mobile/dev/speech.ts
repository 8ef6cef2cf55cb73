export function createSpeech() {
  const spoken: { text: string; languageTag: string }[] = [];
  const speech = {
    spoken,
    isSpeaking: false,
    speak: async (text: string, languageTag: string) => {
      spoken.push({ text, languageTag });
      speech.isSpeaking = true;
    },
    stop: async () => {
      speech.isSpeaking = false;
    },
  };
  return speech;
}
