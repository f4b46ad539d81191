import type { Request } from 'express';

/** Returns the supported language that best matches the Accept-Language header. */
export function getRequestLanguage(request: Request): string {
  return request.acceptsLanguages('en') || 'en';
}
