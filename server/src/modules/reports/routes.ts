import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema } from '../../validation.js';
import {
  reportPageSchema,
  reportReceiptSchema,
  reportRequestSchema,
  resolutionRequestSchema,
} from './schemas.js';
import { createReport, listReports, resolveReport } from './service.js';

export const reportRoutes = {
  createReport: defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report something to the admins',
    access: 'resident',
    body: reportRequestSchema,
    result: reportReceiptSchema,
    handle: ({ context, actor, body }) => createReport(context, actor, body),
  }),
  listReports: defineRoute({
    method: 'get',
    path: '/reports',
    summary: 'List the open reports, oldest first, except those about the caller',
    access: 'admin',
    query: pageQuerySchema,
    result: reportPageSchema,
    handle: ({ context, actor, query }) => listReports(context, actor.userId, query.cursor),
  }),
  resolveReport: defineRoute({
    method: 'post',
    path: '/reports/:id/resolution',
    summary: 'Delete the reported content, or dismiss the report',
    access: 'admin',
    params: idParamsSchema,
    body: resolutionRequestSchema,
    handle: ({ context, actor, params, body }) =>
      resolveReport(context, actor, params.id, body.resolution),
  }),
};
