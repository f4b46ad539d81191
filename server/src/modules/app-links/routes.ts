import { defineRoute } from '../../http/route.js';
import { appleAssociationSchema, assetLinksSchema } from './schemas.js';
import { getAppleAssociation, getAssetLinks } from './service.js';

export const appLinkRoutes = {
  getAppleAssociation: defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let the iOS app open sign-in and invite links',
    access: 'public',
    result: appleAssociationSchema,
    handle: ({ context }) => getAppleAssociation(context.config),
  }),
  getAssetLinks: defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let the Android app open sign-in and invite links',
    access: 'public',
    result: assetLinksSchema,
    handle: ({ context }) => getAssetLinks(context.config),
  }),
};
