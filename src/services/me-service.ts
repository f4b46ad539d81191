import { callApi } from '@/api/call-api';
import type { NotificationPrefs, ProfileRequest, PushTokenRequest } from '@/api/schema';

export const meService = {
  getMe: () => callApi('get', '/me', {}),
  updateProfile: (body: ProfileRequest) => callApi('put', '/me/profile', { body }),
  registerPushToken: (body: PushTokenRequest) => callApi('put', '/me/push-token', { body }),
  updateNotificationPrefs: (body: Partial<NotificationPrefs>) =>
    callApi('put', '/me/notification-prefs', { body }),
  deleteAccount: () => callApi('delete', '/me', {}),
};
