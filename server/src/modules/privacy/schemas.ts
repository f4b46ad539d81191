import { z } from 'zod';

export const privacyNoticeSchema = z
  .object({ sections: z.array(z.object({ title: z.string(), paragraphs: z.array(z.string()) })) })
  .meta({ id: 'PrivacyNotice' });

export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;
