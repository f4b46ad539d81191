import { callApi } from '@/api/call-api';
import type { BuildingRequest } from '@/api/schema';

export const buildingService = {
  createBuilding: (body: BuildingRequest) => callApi('post', '/buildings', { body }),
  createJoinRequest: (inviteCode: string) => callApi('post', '/join', { body: { inviteCode } }),
  leaveBuilding: () => callApi('delete', '/me/membership', {}),
};
