import { callApi } from '@/api/call-api';
import { getAuthorizationHeaders } from '@/api/http-client';
import type { Language, NotificationPrefs, ProfileRequest, PushTokenRequest } from '@/api/schema';
import { getAdapters, getApiUrl } from '@/config/runtime';

export const meService = {
  getMe: () => callApi('get', '/me', {}),
  updateProfile: (body: ProfileRequest) => callApi('put', '/me/profile', { body }),
  registerPushToken: (body: PushTokenRequest) => callApi('put', '/me/push-token', { body }),
  updateNotificationPrefs: (body: Partial<NotificationPrefs>) =>
    callApi('put', '/me/notification-prefs', { body }),
  setLanguage: (language: Language) => callApi('put', '/me/language', { body: { language } }),
  deleteAccount: (shouldDeleteContent: boolean) =>
    callApi('delete', '/me', { query: { content: shouldDeleteContent ? 'delete' : 'keep' } }),
  /** The adapter streams the archive to a file, because it can exceed the phone's memory. */
  shareExport: () =>
    getAdapters().sharing.downloadAndShare(
      `${getApiUrl()}/me/export`,
      getAuthorizationHeaders(),
      'palier-data.zip',
    ),
};
