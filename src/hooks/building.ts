import type { BuildingRequest } from '@/api/schema';
import { getAdapters } from '@/config/runtime';
import { buildingService } from '@/services/building-service';
import { useOnboardingStore } from '@/state/onboarding-store';
import { refetchMe } from './me';

export async function createBuilding(request: BuildingRequest): Promise<void> {
  // Set first, because the me:changed event can arrive before the response.
  useOnboardingStore.setState({ isNewBuilding: true });
  await buildingService.createBuilding(request);
  await refetchMe();
}

export async function joinBuilding(inviteCode: string): Promise<void> {
  useOnboardingStore.setState({ isNewBuilding: false });
  await buildingService.createJoinRequest(inviteCode);
  useOnboardingStore.setState({ inviteCode: '' });
  await refetchMe();
}

/** Cancels the pending request, or leaves the building. */
export async function leaveBuilding(): Promise<void> {
  await buildingService.leaveBuilding();
  await refetchMe();
}

export async function editBuilding(request: BuildingRequest): Promise<void> {
  await buildingService.editBuilding(request);
  await refetchMe();
}

export async function regenerateInviteCode(): Promise<void> {
  await buildingService.regenerateInviteCode();
  await refetchMe();
}

export async function printPoster(): Promise<void> {
  await getAdapters().sharing.printPage(await buildingService.getPosterHtml());
}

export async function sharePoster(): Promise<void> {
  await getAdapters().sharing.sharePageAsPdf(await buildingService.getPosterHtml());
}
