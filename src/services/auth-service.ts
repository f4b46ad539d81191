import { callApi } from '@/api/call-api';
import type { VerifyRequest } from '@/api/schema';

export const authService = {
  sendSignInLink: (email: string) => callApi('post', '/auth/link', { body: { email } }),
  verifySignIn: (body: VerifyRequest) => callApi('post', '/auth/verify', { body }),
  deleteOtherSessions: () => callApi('delete', '/auth/other-sessions', {}),
  deleteSession: () => callApi('delete', '/auth/session', {}),
};
