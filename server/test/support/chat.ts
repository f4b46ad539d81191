import { createTestConversation, startServerWithBuilding } from './factories.js';
import { connectSocket } from './sockets.js';

/** Starts a server whose admin and resident are connected and have an empty conversation. */
export async function startServerWithConversation(environment: NodeJS.ProcessEnv = {}) {
  const fixture = await startServerWithBuilding(environment);
  return {
    ...fixture,
    conversationId: await createTestConversation(fixture.admin, fixture.resident),
    adminSocket: await connectSocket(fixture.admin),
    residentSocket: await connectSocket(fixture.resident),
  };
}
