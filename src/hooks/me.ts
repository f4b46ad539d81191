import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchAllPages, type Cursor, type Page } from '@/api/pagination';
import { queryClient, updateCachedData } from '@/api/query-client';
import type { Me, NotificationPrefs, ProfileRequest } from '@/api/schema';
import { getAdapters } from '@/config/runtime';
import { meService } from '@/services/me-service';
import { mediaService } from '@/services/media-service';
import { useDataOwnerStore, useUserId } from '@/state/session-store';
import { clearPrivateData } from '@/storage/clear-private-data';

const ME_KEY = ['me'];

/** Erases the building's data from the phone if me shows that the membership has ended. */
async function reconcileMembership(me: Me): Promise<Me> {
  const storedId = useDataOwnerStore.getState().membershipId;
  const membershipId = me.membership?.status === 'approved' ? me.membership.id : null;
  if (storedId && storedId !== membershipId) await clearPrivateData('building');
  useDataOwnerStore.setState({ membershipId });
  return me;
}

const meOptions = queryOptions({
  queryKey: ME_KEY,
  queryFn: async () => reconcileMembership(await meService.getMe()),
});

/** Resolves to no items for a user who is not, or is just ceasing to be, an admin. */
export async function fetchAdminList<Item>(
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): Promise<Item[]> {
  const { membership } = await queryClient.fetchQuery(meOptions);
  return membership?.role === 'admin' ? fetchAllPages(fetchPage) : [];
}

export function useMeQuery() {
  return useQuery({
    ...meOptions,
    enabled: useUserId() !== undefined,
    // The root layout always observes this query, so other observers need not refetch it.
    refetchOnMount: false,
    retryOnMount: false,
  });
}

export const useBuilding = () => useMeQuery().data?.building;
export const useIsAdmin = () => useMeQuery().data?.membership?.role === 'admin';

export function useOwnProfile() {
  const user = useMeQuery().data?.user;
  if (!user?.displayName) return undefined;
  return { ...user, userId: user.id, displayName: user.displayName };
}

export function refetchMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ME_KEY });
}

export async function saveProfile(profile: ProfileRequest): Promise<void> {
  queryClient.setQueryData(
    ME_KEY,
    await reconcileMembership(await meService.updateProfile(profile)),
  );
}

/** Resolves to the path to save as avatarPath. */
export async function uploadAvatar(
  fileName: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  try {
    return (await mediaService.uploadPhoto(fileName, 'avatar', onProgress)).path;
  } finally {
    getAdapters().photos.deletePhoto(fileName);
  }
}

/** The toggles with requests in flight, and the last value that the server accepted for each. */
const pendingToggles = new Map<string, { savedValue: boolean; requestCount: number }>();

/** Shows the new value at once, and the saved one after the toggle's last request settles. */
export async function setNotificationPref(
  toggle: keyof NotificationPrefs,
  isEnabled: boolean,
): Promise<void> {
  const cacheValue = (value: boolean) =>
    updateCachedData<Me>(ME_KEY, (me) => ({
      ...me,
      notificationPrefs: { ...me.notificationPrefs, [toggle]: value },
    }));
  const pending = pendingToggles.get(toggle) ?? { savedValue: !isEnabled, requestCount: 0 };
  pendingToggles.set(toggle, pending);
  pending.requestCount += 1;
  cacheValue(isEnabled);
  try {
    await meService.updateNotificationPrefs({ [toggle]: isEnabled });
    pending.savedValue = isEnabled;
  } finally {
    pending.requestCount -= 1;
    if (pending.requestCount === 0) {
      pendingToggles.delete(toggle);
      cacheValue(pending.savedValue);
    }
  }
}
