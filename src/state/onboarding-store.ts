import { createPersistedStore } from '@/storage/persisted-store';

interface OnboardingState {
  /** The address that the last sign-in link was sent to. */
  email: string;
  isLinkSent: boolean;
  /** The time, in epoch milliseconds, from which the server accepts a resend. */
  resendAt: number;
  /** True from the creation of a building until its admin has seen the invite code. */
  isNewBuilding: boolean;
}

export const useOnboardingStore = createPersistedStore<OnboardingState>('onboarding', {
  email: '',
  isLinkSent: false,
  resendAt: 0,
  isNewBuilding: false,
});
