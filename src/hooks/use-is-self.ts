import type { Person } from '@/api/schema';
import { useUserId } from '@/state/session-store';

export function useIsSelf(person: Person): boolean {
  const userId = useUserId();
  return person.status === 'resident' && person.userId === userId;
}
