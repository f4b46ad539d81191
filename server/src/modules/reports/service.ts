import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import type { ReportRow } from '../../db/rows.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireRow } from '../../errors.js';
import { fetchPage, type Page } from '../../pagination.js';
import { createFieldError } from '../../validation.js';
import type { ResidentActor } from '../auth/access.js';
import { loadPeople } from '../directory/residents.js';
import { notifyAboutBuilding } from '../notifications/building-pushes.js';
import type { Report, ReportReceipt, ReportRequest, Resolution } from './schemas.js';
import { REPORT_TARGETS } from './targets.js';

const PAGE_SIZE = 50;

function listReviewerIds(trx: Transaction, reportedUserId: string): Promise<string[]> {
  return trx
    .from('residents')
    .where({ role: 'admin' })
    .whereNot({ user_id: reportedUserId })
    .pluck('user_id');
}

/** A user has at most one open report per target; repeating it changes nothing. */
export async function createReport(
  context: Context,
  { userId, buildingId }: ResidentActor,
  request: ReportRequest,
): Promise<ReportReceipt> {
  const { config, db, clock, realtime, rateLimiter } = context;
  await rateLimiter.consume('reportPerUser', userId);

  const { reviewerIds, isNew } = await db.runAsUser(userId, async (trx) => {
    const snapshot = await REPORT_TARGETS[request.targetType].readSnapshot(trx, request.targetId);
    if (snapshot.authorId === userId) throw createFieldError('targetId', 'belongs to the caller');

    const target = { target_type: request.targetType, target_id: request.targetId };
    const openReport = await trx.from('own_open_reports').where(target).first();
    if (!openReport) {
      await trx.insert('reports', {
        ...target,
        id: randomUUID(),
        building_id: buildingId,
        reporter_id: userId,
        reported_user_id: snapshot.authorId,
        reason: request.reason,
        snapshot_text: snapshot.text,
        created_at: getTimestamp(clock),
      });
    }
    return { reviewerIds: await listReviewerIds(trx, snapshot.authorId), isNew: !openReport };
  });
  if (isNew) {
    realtime.emit(reviewerIds, 'reports:changed', {});
    notifyAboutBuilding(context, 'report', buildingId, {
      senderId: userId,
      recipientIds: reviewerIds,
    });
  }
  return { operatorEmail: reviewerIds.length > 0 ? null : config.operatorEmail };
}

export function listReports(
  { db }: Context,
  adminId: string,
  cursor: string | undefined,
): Promise<Page<Report>> {
  return db.runAsUser(adminId, async (trx) => {
    const page = await fetchPage(trx.from('reports'), {
      keyColumns: ['created_at', 'id'],
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    const getPerson = await loadPeople(
      trx,
      page.items.flatMap((row) => [row.reporter_id, row.reported_user_id]),
    );
    const items = page.items.map((row) => ({
      id: row.id,
      targetType: row.target_type,
      targetId: row.target_id,
      reporter: getPerson(row.reporter_id),
      reportedPerson: getPerson(row.reported_user_id),
      reason: row.reason,
      snapshotText: row.snapshot_text,
      createdAt: row.created_at,
    }));
    return { ...page, items };
  });
}

async function deleteReportedContent(
  context: Context,
  admin: ResidentActor,
  report: ReportRow,
): Promise<void> {
  try {
    await REPORT_TARGETS[report.target_type].deleteContent(context, admin, report.target_id);
  } catch (error) {
    const isAlreadyDeleted = error instanceof ApiError && error.code === 'not_found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Deleting the content resolves every report of it; dismissing resolves only this one. */
export async function resolveReport(
  context: Context,
  admin: ResidentActor,
  id: string,
  resolution: Resolution,
): Promise<void> {
  const { db, clock, realtime } = context;
  const report = requireRow(
    await db.runAsUser(admin.userId, (trx) => trx.from('reports').where({ id }).first()),
    `Report ${id}`,
  );
  if (resolution === 'delete') await deleteReportedContent(context, admin, report);

  const { building_id, target_type, target_id } = report;
  const resolvedReports =
    resolution === 'delete' ? { building_id, target_type, target_id } : { id };
  const reviewerIds = await db.runAsUser(admin.userId, async (trx) => {
    await trx.update(
      'reports',
      { ...resolvedReports, resolved_at: null },
      { resolved_at: getTimestamp(clock), snapshot_text: null, reason: '' },
    );
    return listReviewerIds(trx, report.reported_user_id);
  });
  realtime.emit(reviewerIds, 'reports:changed', {});
}
