import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import { infoEntryPageSchema, infoEntryRequestSchema, infoEntrySchema } from './schemas.js';
import { deleteInfoEntry, listInfoEntries, saveInfoEntry } from './service.js';

export const infoRoutes = {
  listInfoEntries: defineRoute({
    method: 'get',
    path: '/building/info',
    summary: 'List the entries of the building info page, oldest first',
    access: 'resident',
    query: pageQuerySchema,
    result: infoEntryPageSchema,
    handle: ({ context, actor, query }) => listInfoEntries(context, actor.userId, query.cursor),
  }),
  saveInfoEntry: defineRoute({
    method: 'put',
    path: '/building/info/:id',
    summary: 'Create or replace the entry that has this client-made id',
    access: 'admin',
    params: idParamsSchema,
    body: infoEntryRequestSchema,
    result: infoEntrySchema,
    handle: ({ context, actor, params, body }) =>
      saveInfoEntry(context, actor, { ...params, ...body }),
  }),
  deleteInfoEntry: defineRoute({
    method: 'delete',
    path: '/building/info/:id',
    summary: 'Delete an entry',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ context, actor, params }) => deleteInfoEntry(context, actor.userId, params.id),
  }),
};
