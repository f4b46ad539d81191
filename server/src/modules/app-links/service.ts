import type { Config } from '../../config.js';
import { ApiError } from '../../errors.js';
import type { AppleAssociation, AssetLinks } from './schemas.js';

const APP_LINK_PATHS = ['/auth/open', '/invite/*'];

export function getAppleAssociation({ iosAppId }: Config): AppleAssociation {
  if (!iosAppId) throw new ApiError('not_found', 'IOS_APP_ID is not set');
  const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
  return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
}

/** Lists no paths, because Android reads them from the app's intent filters. */
export function getAssetLinks({ androidPackage, androidCertFingerprints }: Config): AssetLinks {
  if (!androidPackage || !androidCertFingerprints) {
    throw new ApiError('not_found', 'ANDROID_PACKAGE or ANDROID_CERT_FINGERPRINTS is not set');
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
