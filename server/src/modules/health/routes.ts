import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = {
  getHealth: defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server is reachable',
    access: 'public',
    result: z.object({ status: z.string() }),
    handle: () => ({ status: 'ok' }),
  }),
};
