import { defineRoute } from '../../http/route.js';
import { buildingRequestSchema, buildingSchema } from './schemas.js';
import { createBuilding, editBuilding, regenerateInviteCode } from './service.js';

export const buildingRoutes = {
  createBuilding: defineRoute({
    method: 'post',
    path: '/buildings',
    summary: 'Create a building and become its admin',
    access: 'user',
    body: buildingRequestSchema,
    result: buildingSchema,
    handle: ({ context, actor, body }) => createBuilding(context, actor.userId, body),
  }),
  editBuilding: defineRoute({
    method: 'put',
    path: '/building',
    summary: "Edit the name and address of the caller's building",
    access: 'admin',
    body: buildingRequestSchema,
    result: buildingSchema,
    handle: ({ context, actor, body }) => editBuilding(context, actor, body),
  }),
  regenerateInviteCode: defineRoute({
    method: 'post',
    path: '/building/invite-code',
    summary: 'Replace the invite code; pending requests stay',
    access: 'admin',
    result: buildingSchema,
    handle: ({ context, actor }) => regenerateInviteCode(context, actor),
  }),
};
