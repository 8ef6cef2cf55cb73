export type Paper = 'a4' | 'letter';

export interface Pdf {
  html: string;
  fileName: string;
  paper: Paper;
}

export interface Csv {
  text: string;
  fileName: string;
}

/** File names include their extension. No call can tell whether the user went through with it. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  sharePdf: (pdf: Pdf) => Promise<void>;
  shareCsv: (csv: Csv) => Promise<void>;
}
