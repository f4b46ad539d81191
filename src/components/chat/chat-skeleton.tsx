import { clsx } from 'clsx';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/skeleton';

const BUBBLE_SHAPES = ['h-10 w-1/2', 'h-16 w-2/3 self-end', 'h-10 w-3/5', 'h-10 w-2/5 self-end'];

export function ChatSkeleton() {
  return (
    <Skeleton className="justify-end pb-4">
      {BUBBLE_SHAPES.map((shape) => (
        <View key={shape} className={clsx('rounded-bubble bg-input', shape)} />
      ))}
    </Skeleton>
  );
}
