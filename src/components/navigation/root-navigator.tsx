import { Stack } from 'expo-router';
import { NotificationBanner } from '@/components/notifications/notification-banner';
import { AppIconBadge, SystemNotifications } from '@/components/notifications/system-notifications';
import { useIsAdmin } from '@/hooks/me';
import { useAppStage } from '@/hooks/use-app-stage';
import { useOfflinePrefetch } from '@/hooks/use-offline-prefetch';
import { useTheme } from '@/theme/theme';
import { LaunchScreen } from './launch-screen';

/** The only navigation gate. When the open route stops existing, the first listed one opens. */
export function RootNavigator() {
  const stage = useAppStage();
  const isAdmin = useIsAdmin();
  const { isMotionReduced } = useTheme();
  useOfflinePrefetch(stage === 'approved');
  if (stage === 'loading') return <LaunchScreen />;

  const isSignedIn = stage !== 'signedOut' && stage !== 'linkSent';
  const slideUpOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    animationDuration: 250,
  } as const;

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="auth/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'linkSent'}>
          <Stack.Screen name="auth/check-inbox" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'noProfile'}>
          <Stack.Screen name="onboarding/profile" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'noBuilding'}>
          <Stack.Screen name="join" />
          <Stack.Screen name="building/new" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'pending'}>
          <Stack.Screen name="onboarding/pending" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'newBuilding'}>
          <Stack.Screen name="building/created" />
        </Stack.Protected>

        <Stack.Protected guard={stage === 'approved'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="posts/new" options={slideUpOptions} />
          <Stack.Screen name="posts/[postId]/index" />
          <Stack.Screen name="posts/[postId]/edit" />
          <Stack.Screen name="posts/[postId]/attendees" />
          <Stack.Screen name="posts/search" />
          <Stack.Screen
            name="photos"
            options={{
              animation: isMotionReduced ? 'none' : 'fade',
              animationDuration: 200,
              gestureEnabled: false,
            }}
          />
          {/* A full-screen back gesture would take the swipe that replies to a message. */}
          <Stack.Screen
            name="chats/[conversationId]"
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="chats/new" />
          <Stack.Screen name="residents/[userId]" />
          <Stack.Screen name="account/blocked" />
          <Stack.Screen name="building/invite" />
          <Stack.Screen name="building/info/index" />
          <Stack.Protected guard={isAdmin}>
            <Stack.Screen name="building/members" />
            <Stack.Screen name="building/reports" />
            <Stack.Screen name="building/settings" />
            <Stack.Screen name="building/info/[entryId]" />
          </Stack.Protected>
        </Stack.Protected>

        <Stack.Protected guard={isSignedIn && stage !== 'noProfile'}>
          <Stack.Screen name="account/profile" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="account/delete" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="auth/verify" />
        </Stack.Protected>
        <Stack.Screen name="invite/[code]" />
        <Stack.Screen name="preferences/language" />
        <Stack.Screen name="preferences/appearance" />
        <Stack.Screen name="privacy" />
      </Stack>
      {isSignedIn && <SystemNotifications />}
      {stage === 'approved' && <AppIconBadge />}
      <NotificationBanner />
    </>
  );
}
