import { SAMPLE_CARD_URI } from './sample-card';

export function createCardPhotos() {
  const fileNames = new Set<string>();
  let failing = false;
  return {
    fileNames,
    keep: async () => {
      if (failing) throw new Error('The disk is full.');
      const fileName = `${crypto.randomUUID()}.jpg`;
      fileNames.add(fileName);
      return fileName;
    },
    uri: (fileName: string) => `${SAMPLE_CARD_URI}#${fileName}`,
    remove: async (fileName: string) => void fileNames.delete(fileName),
    removeAll: async () => fileNames.clear(),
    fail: () => {
      failing = true;
    },
  };
}
