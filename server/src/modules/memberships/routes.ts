import { defineRoute, getClientIp } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import { removeMember, setMemberRole } from './administration.js';
import { leaveBuilding } from './departure.js';
import { createJoinRequest, decideJoinRequest, listJoinRequests } from './join-requests.js';
import {
  decisionRequestSchema,
  joinBodySchema,
  joinRequestPageSchema,
  membershipSchema,
  roleRequestSchema,
} from './schemas.js';

export const membershipRoutes = {
  createJoinRequest: defineRoute({
    method: 'post',
    path: '/join',
    summary: 'Ask to join the building that has this invite code',
    access: 'user',
    body: joinBodySchema,
    result: membershipSchema,
    handle: ({ context, actor, body, request }) =>
      createJoinRequest(context, actor.userId, { ...body, clientIp: getClientIp(request) }),
  }),
  leaveBuilding: defineRoute({
    method: 'delete',
    path: '/me/membership',
    summary: 'Cancel the pending request, or leave the building',
    access: 'user',
    handle: ({ context, actor }) => leaveBuilding(context, actor.userId),
  }),
  listJoinRequests: defineRoute({
    method: 'get',
    path: '/members/requests',
    summary: 'List the pending requests, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    result: joinRequestPageSchema,
    handle: ({ context, actor, query }) => listJoinRequests(context, actor.userId, query.cursor),
  }),
  decideJoinRequest: defineRoute({
    method: 'post',
    path: '/members/:id/decision',
    summary: 'Approve or reject a pending request',
    access: 'admin',
    params: idParamsSchema,
    body: decisionRequestSchema,
    result: membershipSchema,
    handle: ({ context, actor, params, body }) =>
      decideJoinRequest(context, actor.userId, params.id, body.decision),
  }),
  setMemberRole: defineRoute({
    method: 'put',
    path: '/members/:id/role',
    summary: 'Make a resident admin, or step down',
    access: 'admin',
    params: idParamsSchema,
    body: roleRequestSchema,
    handle: ({ context, actor, params, body }) =>
      setMemberRole(context, actor.userId, params.id, body.role),
  }),
  removeMember: defineRoute({
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a resident from the building',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ context, actor, params }) => removeMember(context, actor.userId, params.id),
  }),
};
