export interface Speech {
  /** Interrupts whatever is being said. */
  speak: (text: string, languageTag: string) => Promise<void>;
  stop: () => Promise<void>;
}
