import { z } from 'zod';

export const pushTokenRequestSchema = z
  .object({ token: z.string().min(1).max(200), platform: z.string().min(1).max(20) })
  .meta({ id: 'PushTokenRequest' });

const togglesSchema = z.object({ messages: z.boolean(), posts: z.boolean(), mail: z.boolean() });

export const notificationPrefsSchema = togglesSchema.meta({ id: 'NotificationPrefs' });
export const notificationPrefsUpdateSchema = togglesSchema.partial();

export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
