import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { View } from 'react-native';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  if (pageCount < 2) return null;
  return (
    <View
      aria-hidden
      className="absolute bottom-2.5 flex-row gap-1.5 self-center rounded-full bg-scrim p-2"
    >
      {range(pageCount).map((index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 w-1.5 rounded-full',
            index === pageIndex ? 'bg-accent' : 'bg-on-primary opacity-60',
          )}
        />
      ))}
    </View>
  );
}
