import { z } from 'zod';

export const mediaPathSchema = z.string().min(1).max(200);

export const mediaParamsSchema = z.object({
  // Express passes a wildcard parameter as an array of segments.
  path: z.preprocess((value) => (Array.isArray(value) ? value.join('/') : value), mediaPathSchema),
});

export const mediaQuerySchema = z.object({ size: z.enum(['small', 'full']).default('full') });

export const uploadFieldsSchema = z.object({
  purpose: z.enum(['avatar', 'post', 'message']).optional(),
});

export const uploadBodySchema = uploadFieldsSchema.extend({
  file: z.string().meta({ format: 'binary' }),
});

export const photoSchema = z
  .object({
    path: z.string(),
    width: z.int(),
    height: z.int(),
    color: z.string().meta({ description: 'The average color, to show while the photo loads.' }),
  })
  .meta({ id: 'Photo' });

export type PhotoSize = z.infer<typeof mediaQuerySchema>['size'];
export type Photo = z.infer<typeof photoSchema>;
