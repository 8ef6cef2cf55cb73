import { DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

export const DATABASE_FOLDER = `${DocumentDirectoryPath}/database`;
export const CARD_FOLDER = `${DocumentDirectoryPath}/health-cards`;

/** iOS can drop the flag, so set it at each launch. Android's rules are in plugins/no-backups. */
export function makeFolderOutOfBackups(folder: string) {
  return mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
}

export async function removeIfPresent(path: string) {
  if (await exists(path)) await unlink(path);
}
