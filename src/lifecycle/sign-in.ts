import { hasErrorCode } from '@/api/api-error';
import type { VerifyRequest } from '@/api/schema';
import { RESEND_INTERVAL_SECONDS } from '@/config/limits';
import { authService } from '@/services/auth-service';
import { useOnboardingStore } from '@/state/onboarding-store';
import { startSession } from './session';

function recordSentLink(email: string, resendDelaySeconds = RESEND_INTERVAL_SECONDS): void {
  useOnboardingStore.setState({
    email,
    isLinkSent: true,
    resendAt: Date.now() + resendDelaySeconds * 1000,
  });
}

export async function requestSignInLink(typedEmail: string): Promise<void> {
  const email = typedEmail.trim().toLowerCase();
  try {
    await authService.sendSignInLink(email);
    recordSentLink(email);
  } catch (error) {
    if (!hasErrorCode(error, 'resend_too_soon')) throw error;
    // A link was mailed moments ago, so the inbox is still the next step.
    recordSentLink(email, error.details.retryAfterSeconds);
  }
}

export async function verifySignIn(request: VerifyRequest): Promise<void> {
  await startSession(await authService.verifySignIn(request));
  useOnboardingStore.setState({ email: '', isLinkSent: false, resendAt: 0 });
}
