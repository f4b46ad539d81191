import { defineRoute } from '../../http/route.js';
import { readExportEntries } from './service.js';
import { writeZip } from './write-zip.js';

export const exportRoutes = {
  exportUserData: defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Download all that the user provided in any building, as a ZIP of JSON and photos',
    access: 'user',
    contentType: 'application/zip',
    async handle({ context, actor, response }) {
      await context.rateLimiter.consume('exportPerUser', actor.userId);
      response.attachment('palier-data.zip');
      await writeZip(readExportEntries(context, actor.userId), response);
    },
  }),
};
