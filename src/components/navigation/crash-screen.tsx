import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ThemeProvider } from '@/theme/theme';

/** Replaces the root layout, and so its providers, after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <Screen>
        <ScrollContent isCentered>
          <ErrorState error={error} onRetry={retry} />
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
