import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** If publicUrl is http, omits upgrade-insecure-requests, which would send forms to https. */
export function createSecurityHeaders(publicUrl: string): RequestHandler {
  if (publicUrl.startsWith('https:')) return helmet();
  return helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // Browsers report these two as errors outside a secure context.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}
