import { Directory, Paths } from 'expo-file-system';

/** Ours, and those that expo-contacts, expo-document-picker and expo-print write but never clear. */
type CacheDirectoryName = 'outbox' | 'Contacts' | 'DocumentPicker' | 'Print';

const clearedDirectories = new Set<CacheDirectoryName>();

export function clearCacheDirectory(name: CacheDirectoryName): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  clearedDirectories.add(name);
}

/** Deletes the files of earlier processes. Files of this process may still be in use. */
export function clearCacheDirectoryOnce(name: CacheDirectoryName): void {
  if (!clearedDirectories.has(name)) clearCacheDirectory(name);
}
