import { router, useNavigation, type Href } from 'expo-router';
import { useOnboardingStore } from '@/state/onboarding-store';
import { useUserId } from '@/state/session-store';
import { useMeQuery } from './me';

const HOME_ROUTES = {
  loading: '/',
  signedOut: '/auth/sign-in',
  linkSent: '/auth/check-inbox',
  noProfile: '/onboarding/profile',
  noBuilding: '/join',
  pending: '/onboarding/pending',
  newBuilding: '/building/created',
  approved: '/',
} satisfies Record<string, Href>;

/** Decides which routes exist. Once signed in, it follows from GET /me. */
export function useAppStage(): keyof typeof HOME_ROUTES {
  const userId = useUserId();
  const { isLinkSent, isNewBuilding } = useOnboardingStore();
  const me = useMeQuery().data;

  if (!userId) return isLinkSent ? 'linkSent' : 'signedOut';
  if (me?.user.id !== userId) return 'loading';
  if (!me.user.displayName) return 'noProfile';
  if (!me.membership) return 'noBuilding';
  if (me.membership.status === 'pending') return 'pending';
  return isNewBuilding && me.membership.role === 'admin' ? 'newBuilding' : 'approved';
}

/** Returns a function that closes the screen, even if a deep link opened it with no history. */
export function useGoBack(): () => void {
  const homeRoute = HOME_ROUTES[useAppStage()];
  const navigation = useNavigation();
  return () => {
    // After a slow request or a second tap, another screen can be on top.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(homeRoute);
  };
}
