import { listMediaReferences } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { RepositoryDependencies } from './repositoryDependencies';
import type { Sql } from './sql';

/** The bytes of a photo or a signature, under the `id` of its reference in the draft. */
export interface NewMedia {
  id: string;
  bytes: Uint8Array;
}

export interface MediaRepository {
  /** Resolves to null for an image that only the office holds. */
  readBytes(mediaId: string): Promise<Uint8Array | null>;
  /** Resolves to null until the image is uploaded from this device. */
  findRemoteKey(mediaId: string): Promise<string | null>;
  saveRemoteKey(mediaId: string, remoteKey: string): Promise<void>;
  clearRemoteKeys(localId: string): Promise<void>;
}

/** Stores `newMedia`, and deletes the service's images that `draft` no longer refers to. */
export async function saveDraftMedia(
  sql: Sql,
  localId: string,
  draft: ServiceDraft,
  newMedia: NewMedia[],
): Promise<void> {
  for (const { id, bytes } of newMedia) {
    await sql.run(
      'INSERT INTO media (id, local_id, bytes) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
      [id, localId, bytes],
    );
  }
  const referencedIds = listMediaReferences(draft).map(({ reference }) => reference.id);
  await sql.run(
    'DELETE FROM media WHERE local_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [localId, JSON.stringify(referencedIds)],
  );
}

export function createMediaRepository({
  database,
}: Pick<RepositoryDependencies, 'database'>): MediaRepository {
  return {
    async readBytes(mediaId) {
      const row = await database.read((sql) =>
        sql.get<{ bytes: Uint8Array }>('SELECT bytes FROM media WHERE id = ?', [mediaId]),
      );
      return row?.bytes ?? null;
    },

    async findRemoteKey(mediaId) {
      const row = await database.read((sql) =>
        sql.get<{ remoteKey: string }>(
          'SELECT remote_key AS remoteKey FROM uploads WHERE media_id = ?',
          [mediaId],
        ),
      );
      return row?.remoteKey ?? null;
    },

    async saveRemoteKey(mediaId, remoteKey) {
      await database.write('uploads', (sql) =>
        sql.run('INSERT INTO uploads (media_id, remote_key) VALUES (?, ?)', [mediaId, remoteKey]),
      );
    },

    async clearRemoteKeys(localId) {
      await database.write('uploads', (sql) =>
        sql.run('DELETE FROM uploads WHERE media_id IN (SELECT id FROM media WHERE local_id = ?)', [
          localId,
        ]),
      );
    },
  };
}
