export type Paper = 'a4' | 'letter';

/** File names include their extension. No call can tell whether the user went through with it. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  sharePdf: (pdf: { html: string; fileName: string; paper: Paper }) => Promise<void>;
  shareCsv: (csv: { text: string; fileName: string }) => Promise<void>;
}
