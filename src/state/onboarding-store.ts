import { createPersistedStore } from '@/storage/persisted-store';

interface OnboardingState {
  /** The address that the last sign-in link was sent to. */
  email: string;
  isLinkSent: boolean;
  /** The time, in epoch milliseconds, from which the server accepts a resend. */
  resendAt: number;
  /** True from the creation of a building until its admin has seen the invite code. */
  isNewBuilding: boolean;
  /** The code of the last invitation link, kept through sign-in and profile setup. */
  inviteCode: string;
}

export const useOnboardingStore = createPersistedStore<OnboardingState>('onboarding', {
  email: '',
  isLinkSent: false,
  resendAt: 0,
  isNewBuilding: false,
  inviteCode: '',
});
