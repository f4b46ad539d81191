import { randomUUID } from 'node:crypto';
import { getTimestamp, HOUR_MS, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import { isStorageFailure } from '../../db/errors.js';
import type { Role } from '../../db/rows.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { RETENTION_MS } from '../../retention.js';
import { generateToken, hashToken } from './tokens.js';

/** last_used_at is written at most this often, so that most requests need no commit. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

/** The signed-in caller. buildingId and role are null without an approved membership. */
export interface Actor {
  userId: string;
  sessionId: string;
  buildingId: string | null;
  role: Role | null;
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  system: SystemTransaction,
  clock: Clock,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const now = getTimestamp(clock);
  await system.insert('sessions', {
    id: randomUUID(),
    user_id: userId,
    token_hash: hashToken(token),
    created_at: now,
    last_used_at: now,
  });
  return token;
}

export async function authenticate(
  { db, clock }: Context,
  token: string | undefined,
): Promise<Actor> {
  if (!token) throw new ApiError('unauthenticated', 'The session token is missing');
  const { lastUsedAt, ...actor } = await db.runAsSystem(async (system) => {
    const session = await system
      .table('sessions')
      .where({ token_hash: hashToken(token) })
      .first();
    if (!session || session.last_used_at <= getTimestamp(clock, -RETENTION_MS.idleSession)) {
      throw new ApiError('unauthenticated', 'The session token is unknown or expired');
    }
    const membership = await system
      .table('memberships')
      .where({ user_id: session.user_id, status: 'approved' })
      .first('building_id', 'role');
    return {
      userId: session.user_id,
      sessionId: session.id,
      buildingId: membership?.building_id ?? null,
      role: membership?.role ?? null,
      lastUsedAt: session.last_used_at,
    };
  });
  if (lastUsedAt < getTimestamp(clock, -LAST_USE_RESOLUTION_MS)) {
    try {
      await db.runAsSystem((system) =>
        system.update('sessions', { id: actor.sessionId }, { last_used_at: getTimestamp(clock) }),
      );
    } catch (error) {
      // Reads must keep working on a full disk.
      if (!isStorageFailure(error)) throw error;
    }
  }
  return actor;
}

export async function deleteSession(
  { db, realtime }: Context,
  { userId, sessionId }: Actor,
): Promise<void> {
  await db.runAsUser(userId, (trx) => trx.delete('sessions', { id: sessionId }));
  realtime.disconnectSessions(userId, [sessionId]);
}

export async function deleteOtherSessions(
  { db, realtime }: Context,
  { userId, sessionId }: Actor,
): Promise<void> {
  const sessionIds = await db.runAsUser(userId, async (trx) => {
    const ids = await trx.from('sessions').whereNot({ id: sessionId }).pluck('id');
    for (const id of ids) await trx.delete('sessions', { id });
    return ids;
  });
  realtime.disconnectSessions(userId, sessionIds);
}
