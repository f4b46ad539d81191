import type { Route } from '../http/route.js';
import type { ClientEvent } from '../realtime/client-event.js';
import { authRoutes } from './auth/routes.js';
import { buildingRoutes } from './buildings/routes.js';
import { chatEvents } from './chat/events.js';
import { chatRoutes } from './chat/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { healthRoutes } from './health/routes.js';
import { meRoutes } from './me/routes.js';
import { membershipRoutes } from './memberships/routes.js';
import { postRoutes } from './posts/routes.js';

/** Every HTTP route, by OpenAPI operationId. */
export const routes: Record<string, Route> = {
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...buildingRoutes,
  ...membershipRoutes,
  ...directoryRoutes,
  ...postRoutes,
  ...chatRoutes,
};

/** Every event that clients emit, by event name. */
export const clientEvents: Record<string, ClientEvent> = chatEvents;
