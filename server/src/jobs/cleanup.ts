import { getTimestamp } from '../clock.js';
import type { Context } from '../context.js';
import { purgeDeletedPhotos } from '../modules/media/service.js';
import { RETENTION_MS } from '../retention.js';

/** Enforces RETENTION_MS. Each step commits alone, so the job can be interrupted and repeated. */
export async function runCleanup(context: Context): Promise<void> {
  const { db, clock } = context;
  const getCutoff = (record: keyof typeof RETENTION_MS) =>
    getTimestamp(clock, -RETENTION_MS[record]);

  await db.runAsSystem(async (system) => {
    await system.table('sign_in_links').where('created_at', '<=', getCutoff('signInLink')).delete();
    await system
      .table('deletion_links')
      .where('created_at', '<=', getCutoff('signInLink'))
      .delete();
    await system
      .table('sign_in_failures')
      .where('created_at', '<=', getCutoff('signInFailure'))
      .delete();
    await system.table('sessions').where('last_used_at', '<=', getCutoff('idleSession')).delete();
    await system.table('reports').whereNotNull('resolved_at').delete();
    await system
      .table('media')
      .where({ attached_at: null })
      .where('created_at', '<=', getCutoff('unattachedUpload'))
      .update({ deleted_at: getTimestamp(clock) });
  });

  const expiredBuildingIds = await db.runAsSystem(async (system) => {
    const ids = await system
      .table('buildings')
      .where('archived_at', '<=', getCutoff('archivedBuilding'))
      .pluck('id');
    await system
      .table('media')
      .whereIn('building_id', ids)
      .update({ deleted_at: getTimestamp(clock) });
    return ids;
  });

  await purgeDeletedPhotos(context);
  for (const id of expiredBuildingIds) {
    await db.runAsSystem((system) => system.delete('buildings', { id }));
  }
  await purgeDeletedAccounts(context);
  await db.truncateWal();
}

/** Rewrites the tables that hold email addresses, if an account was deleted since the last run. */
async function purgeDeletedAccounts({ db, clock }: Context): Promise<void> {
  const userIds = await db.runAsSystem((system) =>
    system.table('users').whereNotNull('deletion_requested_at').whereNull('purged_at').pluck('id'),
  );
  if (userIds.length === 0) return;

  await db.rewriteTables(['users', 'sign_in_links', 'sign_in_failures']);
  await db.runAsSystem((system) =>
    system
      .table('users')
      .whereIn('id', userIds)
      .update({ purged_at: getTimestamp(clock) }),
  );
}
