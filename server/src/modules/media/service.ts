import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { requireRow } from '../../errors.js';
import { createMembershipRequiredError } from '../auth/access.js';
import type { Actor } from '../auth/sessions.js';
import { encodePhoto } from './encode-photo.js';
import { deletePhotoFiles, readPhotoFile, writePhotoFiles } from './files.js';
import type { Upload } from './multipart.js';
import type { Photo, PhotoSize } from './schemas.js';

export async function storePhoto(context: Context, actor: Actor, upload: Upload): Promise<Photo> {
  const { config, db, clock } = context;
  const { userId } = actor;
  if (!upload.isAvatar && !actor.buildingId) throw createMembershipRequiredError();

  const buildingId = upload.isAvatar ? null : actor.buildingId;
  const directory = buildingId ? `buildings/${buildingId}` : `users/${userId}`;
  const path = `${directory}/${randomUUID()}.jpg`;
  const { files, ...properties } = await encodePhoto(upload);

  // The row precedes the files, so that the cleanup job finds them after a crash.
  await db.runAsUser(userId, (trx) =>
    trx.insert('media', {
      ...properties,
      path,
      uploader_id: userId,
      building_id: buildingId,
      created_at: getTimestamp(clock),
    }),
  );
  try {
    await writePhotoFiles(config.dataDirectory, path, files);
    // Throws if the account or the membership ended during the write.
    await authorizePhoto(context, actor, path);
  } catch (error) {
    await deletePhotoFiles(config.dataDirectory, path);
    throw error;
  }
  return { path, ...properties };
}

async function authorizePhoto({ db }: Context, actor: Actor, path: string): Promise<void> {
  const row = await db.runAsUser(actor.userId, (trx) => trx.from('media').where({ path }).first());
  if (!row && !actor.buildingId) throw createMembershipRequiredError();
  requireRow(row, `Photo ${path}`);
}

export async function readPhoto(
  context: Context,
  actor: Actor,
  path: string,
  size: PhotoSize,
): Promise<Buffer> {
  await authorizePhoto(context, actor, path);
  const bytes = await readPhotoFile(context.config.dataDirectory, path, size);
  if (!bytes) context.logger.warn({ path, size }, 'Photo file is missing');
  return requireRow(bytes, `The file of photo ${path}`);
}

/** Deletes the files of each photo that is marked as deleted, and then its row. */
export async function purgeDeletedPhotos({ config, db }: Context): Promise<void> {
  const paths = await db.runAsSystem((system) =>
    system.table('media').whereNotNull('deleted_at').pluck('path'),
  );
  for (const path of paths) {
    await deletePhotoFiles(config.dataDirectory, path);
    await db.runAsSystem((system) => system.delete('media', { path }));
  }
}
