import type { Csv, Pdf } from '../src/device/sharing';

export function createSharing() {
  const texts: string[] = [];
  const pdfs: Pdf[] = [];
  const csvs: Csv[] = [];
  let failing = false;

  function recordIn<Item>(record: Item[]) {
    return async (item: Item) => {
      if (failing) throw new Error('The share sheet could not be opened.');
      record.push(item);
    };
  }

  return {
    texts,
    pdfs,
    csvs,
    shareText: recordIn(texts),
    sharePdf: recordIn(pdfs),
    shareCsv: recordIn(csvs),
    fail: () => {
      failing = true;
    },
  };
}
