import { moveFile } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { CARD_FOLDER, makeFolderOutOfBackups, removeIfPresent } from './private-files';

export interface CardPhotos {
  /** Keeps a smaller copy without EXIF, removes the original, and gives the copy's file name. */
  keep: (originalUri: string) => Promise<string>;
  /** Store the name, never this URI: iOS moves the folder when the app updates. */
  uri: (fileName: string) => string;
  remove: (fileName: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

const WIDTH_PX = 1600;
const JPEG_QUALITY = 0.8;

/** The copy is encoded from pixels alone, which leaves the camera's EXIF behind. */
async function downsize(uri: string) {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(uri).resize({ width: WIDTH_PX });
  const image = await context.renderAsync();
  const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return copy.uri;
}

export const cardPhotos: CardPhotos = {
  keep: async (originalUri) => {
    // A fresh name each time, or the image cache would go on showing a replaced photo.
    const fileName = `${randomUUID()}.jpg`;
    try {
      await makeFolderOutOfBackups(CARD_FOLDER);
      await moveFile(await downsize(originalUri), `${CARD_FOLDER}/${fileName}`);
      return fileName;
    } finally {
      await removeIfPresent(originalUri);
    }
  },
  uri: (fileName) => `file://${CARD_FOLDER}/${fileName}`,
  remove: (fileName) => removeIfPresent(`${CARD_FOLDER}/${fileName}`),
  removeAll: () => removeIfPresent(CARD_FOLDER),
};
