import { defineRoute } from '../../http/route.js';
import { userIdSchema } from '../../validation.js';
import { residentPageSchema, residentSchema, searchQuerySchema } from './schemas.js';
import { getResident, listResidents } from './service.js';

export const directoryRoutes = {
  listResidents: defineRoute({
    method: 'get',
    path: '/directory',
    summary: 'List or search the residents, sorted by name',
    access: 'resident',
    query: searchQuerySchema,
    result: residentPageSchema,
    handle: ({ context, actor, query }) => listResidents(context, actor.userId, query),
  }),
  getResident: defineRoute({
    method: 'get',
    path: '/directory/:userId',
    summary: 'Get the profile of a resident',
    access: 'resident',
    params: userIdSchema,
    result: residentSchema,
    handle: ({ context, actor, params }) => getResident(context, actor.userId, params.userId),
  }),
};
