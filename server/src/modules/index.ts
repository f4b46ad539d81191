import type { Route } from '../http/route.js';
import type { ClientEvent } from '../realtime/client-event.js';
import { accountRoutes } from './account/routes.js';
import { appLinkRoutes } from './app-links/routes.js';
import { authRoutes } from './auth/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { buildingRoutes } from './buildings/routes.js';
import { chatEvents } from './chat/events.js';
import { chatRoutes } from './chat/routes.js';
import { commentRoutes } from './comments/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { eventRoutes } from './events/routes.js';
import { exportRoutes } from './export/routes.js';
import { healthRoutes } from './health/routes.js';
import { infoRoutes } from './info/routes.js';
import { invitationRoutes } from './invitations/routes.js';
import { meRoutes } from './me/routes.js';
import { mediaRoutes } from './media/routes.js';
import { membershipRoutes } from './memberships/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { pageRoutes } from './pages/routes.js';
import { pollRoutes } from './polls/routes.js';
import { postRoutes } from './posts/routes.js';
import { privacyRoutes } from './privacy/routes.js';
import { reportRoutes } from './reports/routes.js';

/** Every HTTP route, by OpenAPI operationId. */
export const routes: Record<string, Route> = {
  // Express tries routes in order, so the most requested come first.
  ...chatRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...buildingRoutes,
  ...membershipRoutes,
  ...directoryRoutes,
  ...invitationRoutes,
  ...infoRoutes,
  ...postRoutes,
  ...commentRoutes,
  ...eventRoutes,
  ...pollRoutes,
  ...mediaRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  ...exportRoutes,
  ...privacyRoutes,
  ...pageRoutes,
  ...appLinkRoutes,
};

/** Every event that clients emit, by event name. */
export const clientEvents: Record<string, ClientEvent> = chatEvents;
