import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { toApiError } from '../error-mapping.js';
import { renderErrorPage } from '../html/error-page.js';
import { getRequestLanguage } from './request-language.js';

/** Sends a localized page if isPublicPage or if the client prefers HTML, and JSON otherwise. */
export function createErrorHandler(
  config: Config,
  logger: Logger,
  { isPublicPage }: { isPublicPage: boolean },
): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const apiError = toApiError(error, logger);
    if (response.headersSent) {
      next(apiError);
      return;
    }
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(apiError.status);
    if (isPublicPage || request.accepts('json', 'html') === 'html') {
      response.send(renderErrorPage(config, getRequestLanguage(request), apiError));
    } else {
      response.json(apiError.toResponse());
    }
  };
}
