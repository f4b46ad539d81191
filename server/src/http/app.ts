import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { toApiError } from '../error-mapping.js';
import { ApiError } from '../errors.js';
import { routes } from '../modules/index.js';

export const MAX_JSON_BODY_BYTES = 100_000;

export function createHttpApp(context: Context): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins }));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  for (const [operationId, route] of Object.entries(routes)) {
    app[route.method](route.path, async (request, response) => {
      const startTime = performance.now();
      // The URL is not logged, because its query can hold a token or a search term.
      response.on('finish', () => {
        const durationMs = Math.round(performance.now() - startTime);
        logger.info({ operationId, status: response.statusCode, durationMs }, 'Request');
      });
      response.setHeader('Cache-Control', 'no-store');
      await route.handleRequest(context, request, response);
    });
  }

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });

  const sendError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = toApiError(error, logger);
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(apiError.status).json(apiError.toResponse());
  };
  app.use(sendError);
  return app;
}
