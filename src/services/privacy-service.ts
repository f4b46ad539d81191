import { callApi } from '@/api/call-api';

export const privacyService = {
  getPrivacyNotice: () => callApi('get', '/privacy/notice', {}),
};
