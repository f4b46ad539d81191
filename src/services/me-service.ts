import { callApi } from '@/api/call-api';
import type { ProfileRequest } from '@/api/schema';

export const meService = {
  getMe: () => callApi('get', '/me', {}),
  updateProfile: (body: ProfileRequest) => callApi('put', '/me/profile', { body }),
  deleteAccount: () => callApi('delete', '/me', {}),
};
