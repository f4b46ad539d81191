import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from '../context.js';
import { ApiError } from '../errors.js';
import { routes } from '../modules/index.js';
import { createErrorHandler } from './error-handler.js';
import { createSecurityHeaders } from './security-headers.js';

export const MAX_JSON_BODY_BYTES = 100_000;
const MAX_FORM_BODY_BYTES = 2000;

export function createHttpApp(context: Context): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createSecurityHeaders(config.publicUrl));
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins }));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  for (const [operationId, route] of Object.entries(routes)) {
    const routeLogger = logger.child({ operationId });
    const expressRoute = app.route(route.path);
    if (route.isForm)
      expressRoute[route.method](express.urlencoded({ limit: MAX_FORM_BODY_BYTES }));
    expressRoute[route.method](async (request, response) => {
      const startTime = performance.now();
      // The URL is not logged, because its query can hold a token or a search term.
      response.on('finish', () => {
        const durationMs = Math.round(performance.now() - startTime);
        routeLogger.info({ status: response.statusCode, durationMs }, 'Request');
      });
      response.setHeader('Cache-Control', 'no-store');
      await route.handleRequest(context, request, response);
    });
    const isPublicPage = route.access === 'public' && route.contentType === 'text/html';
    expressRoute[route.method](createErrorHandler(config, routeLogger, { isPublicPage }));
  }

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });

  app.use(createErrorHandler(config, logger, { isPublicPage: false }));
  return app;
}
