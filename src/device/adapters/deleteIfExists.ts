import type { Directory, File } from 'expo-file-system';

/** expo-file-system throws when asked to delete a missing entry. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
