import { mkdir, moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { SHARED_FOLDER } from './leftovers';
import { removeIfPresent } from './private-files';

export type Paper = 'a4' | 'letter';

export interface Pdf {
  /** Android takes its margins from the `@page` rule; iOS is given half an inch. */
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

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
const RESERVED_IN_FILE_NAMES = /[\\/:*?"<>|]/g;
const READING_TIME_MS = 5 * 60_000;

async function shareFile(
  fileName: string,
  mimeType: string,
  write: (path: string) => Promise<void>,
) {
  const folder = `${SHARED_FOLDER}/${randomUUID()}`;
  const safeName = fileName.replace(RESERVED_IN_FILE_NAMES, '-');
  try {
    await mkdir(folder);
    await write(`${folder}/${safeName}`);
    await shareAsync(`file://${folder}/${encodeURIComponent(safeName)}`, { mimeType });
  } finally {
    // Android answers while the chosen app may still be reading, and iOS once a choice is
    // cancelled, while its sheet may still offer the others.
    setTimeout(() => void removeIfPresent(folder), READING_TIME_MS);
  }
}

export const sharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  sharePdf: ({ html, fileName, paper }) =>
    shareFile(fileName, 'application/pdf', async (path) => {
      const { printToFileAsync } = await import('expo-print');
      const { uri } = await printToFileAsync({
        html,
        ...PAPER_POINTS[paper],
        margins: IOS_MARGINS,
        textZoom: 100,
      });
      await moveFile(uri, path);
    }),
  shareCsv: ({ text, fileName }) =>
    shareFile(fileName, 'text/csv', (path) => writeFile(path, text, 'utf8')),
};
