import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowGroup } from './card';

export function Skeleton({ children, className }: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      className={clsx('flex-1 gap-3 overflow-hidden px-4', className)}
    >
      {children}
    </View>
  );
}

function SkeletonLine({ className }: { className: string }) {
  return <View className={clsx('h-3.5 rounded-full bg-input', className)} />;
}

function SkeletonPerson() {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 rounded-full bg-input" />
      <View className="flex-1 gap-2">
        <SkeletonLine className="w-1/2" />
        <SkeletonLine className="w-1/4" />
      </View>
    </View>
  );
}

export function RowsSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {range(rowCount).map((index) => (
          <View key={index} className="px-4 py-3">
            <SkeletonPerson />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

export function CardsSkeleton({
  cardCount = 4,
  hasAuthor = true,
}: {
  cardCount?: number;
  hasAuthor?: boolean;
}) {
  return (
    <Skeleton>
      {range(cardCount).map((index) => (
        <Card key={index}>
          {hasAuthor ? <SkeletonPerson /> : <SkeletonLine className="my-1 w-1/3" />}
          <SkeletonLine className="w-full" />
          <SkeletonLine className="w-11/12" />
          <SkeletonLine className="w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
