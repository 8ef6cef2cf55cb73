import { CachesDirectoryPath, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { removeIfPresent } from './private-files';

export const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;

const LIBRARY_FOLDERS = [`${CachesDirectoryPath}/Print`, `${CachesDirectoryPath}/ImageManipulator`];
const CAMERA_ORIGINAL = /^VisionCamera_|\.jpe?g$/;

/** Removes the photos and documents left behind if the app was killed while handling one. */
export async function removeLeftovers() {
  const temporaryFiles = await readDir(TemporaryDirectoryPath);
  const originals = temporaryFiles.filter(({ name }) => CAMERA_ORIGINAL.test(name));
  const paths = [SHARED_FOLDER, ...LIBRARY_FOLDERS, ...originals.map(({ path }) => path)];
  await Promise.all(paths.map(removeIfPresent));
}
