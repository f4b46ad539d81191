import { z } from 'zod';

export const pushPayloadSchema = z
  .object({
    type: z.enum([
      'message',
      'post',
      'comment',
      'eventReminder',
      'eventMoved',
      'eventCancelled',
      'joinRequest',
      'approved',
      'rejected',
      'report',
      'promoted',
    ]),
    subject: z
      .string()
      .meta({ description: 'The name of the person, event or building concerned.' }),
    preview: z.string().optional(),
    targetId: z.uuid().optional().meta({ description: 'The conversation or post to open.' }),
  })
  .meta({ id: 'PushPayload' });

export type PushPayload = z.infer<typeof pushPayloadSchema>;

interface PushToken {
  /** Identifies one installation of the app. */
  token: string;
  platform: string;
  userId: string;
  sessionId: string;
}

export interface PushSender {
  /** Ties the token to its login session, and takes it from any earlier session. */
  register(token: PushToken): Promise<void>;
  /** Resolves to true if an app acknowledged that it showed the push. */
  send(userId: string, payload: PushPayload): Promise<boolean>;
}
