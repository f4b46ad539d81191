import type { Context } from '../../context.js';
import { notifyUsers, type Notification } from './notify.js';

/** Sends a push whose subject is the name of the building. */
export function notifyAboutBuilding(
  context: Context,
  type: 'approved' | 'rejected' | 'promoted' | 'report',
  buildingId: string,
  audience: Pick<Notification, 'senderId' | 'recipientIds'>,
): void {
  context.tasks.start('notifyAboutBuilding', async () => {
    const [subject = ''] = await context.db.runAsSystem((system) =>
      system.table('buildings').where({ id: buildingId }).pluck('name'),
    );
    notifyUsers(context, { ...audience, payload: { type, subject } });
  });
}
