import type { Context } from '../../context.js';
import type { Role } from '../../db/rows.js';
import { ApiError } from '../../errors.js';
import { authenticate, type Actor } from './sessions.js';

export interface ResidentActor extends Actor {
  buildingId: string;
  role: Role;
}

interface ActorByAccess {
  public: undefined;
  user: Actor;
  resident: ResidentActor;
  admin: ResidentActor;
}

export type Access = keyof ActorByAccess;
export type ActorFor<Level extends Access> = ActorByAccess[Level];

export function createMembershipRequiredError(): ApiError {
  return new ApiError('membership_required', 'The user has no approved membership');
}

async function authorizeResident(
  context: Context,
  token: string | undefined,
): Promise<ResidentActor> {
  const { buildingId, role, ...actor } = await authenticate(context, token);
  if (!buildingId || !role) throw createMembershipRequiredError();
  return { ...actor, buildingId, role };
}

async function authorizeAdmin(context: Context, token: string | undefined): Promise<ResidentActor> {
  const actor = await authorizeResident(context, token);
  if (actor.role !== 'admin') throw new ApiError('admin_required', 'The role must be admin');
  return actor;
}

const AUTHORIZERS: {
  [Level in Access]: (context: Context, token: string | undefined) => Promise<ActorFor<Level>>;
} = {
  public: () => Promise.resolve(undefined),
  user: authenticate,
  resident: authorizeResident,
  admin: authorizeAdmin,
};

/** Returns the caller that token identifies, or throws 401 or 403 if it lacks this access. */
export function authorize<Level extends Access>(
  context: Context,
  token: string | undefined,
  access: Level,
): Promise<ActorFor<Level>> {
  return AUTHORIZERS[access](context, token);
}
