import { defineRoute } from '../../http/route.js';
import { readUpload } from './multipart.js';
import { mediaParamsSchema, mediaQuerySchema, photoSchema, uploadBodySchema } from './schemas.js';
import { readPhoto, storePhoto } from './service.js';

export const mediaRoutes = {
  uploadPhoto: defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo; only an avatar needs no approved membership',
    access: 'user',
    multipartBody: uploadBodySchema,
    result: photoSchema,
    async handle({ context, actor, request, response }) {
      await context.rateLimiter.consume('uploadPerUser', actor.userId);
      return storePhoto(context, actor, await readUpload(request, response));
    },
  }),
  getPhoto: defineRoute({
    method: 'get',
    path: '/media/*path',
    summary: 'Get a photo whose post, message or profile the user can read',
    access: 'user',
    params: mediaParamsSchema,
    query: mediaQuerySchema,
    contentType: 'image/jpeg',
    async handle({ context, actor, params, query, response }) {
      const bytes = await readPhoto(context, actor, params.path, query.size);
      response.type('image/jpeg').send(bytes);
    },
  }),
};
