import { callApi } from '@/api/call-api';
import { sendRequest } from '@/api/http-client';
import type { BuildingRequest } from '@/api/schema';

export const buildingService = {
  createBuilding: (body: BuildingRequest) => callApi('post', '/buildings', { body }),
  editBuilding: (body: BuildingRequest) => callApi('put', '/building', { body }),
  regenerateInviteCode: () => callApi('post', '/building/invite-code', {}),
  getPosterHtml: () => sendRequest<string>({ method: 'get', url: '/building/poster' }),
  createJoinRequest: (inviteCode: string) => callApi('post', '/join', { body: { inviteCode } }),
  leaveBuilding: () => callApi('delete', '/me/membership', {}),
};
