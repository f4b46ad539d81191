import { defineRoute } from '../../http/route.js';
import { buildingRequestSchema, buildingSchema } from './schemas.js';
import { createBuilding } from './service.js';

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
};
