import { useAnnouncement } from '@/hooks/use-announcement';
import { Text } from './text';

export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Text accessibilityRole="alert" variant="caption" color="error" className="shrink">
      {children}
    </Text>
  );
}
