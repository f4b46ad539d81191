import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './card';
import { Text } from './text';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      <Text accessibilityRole="header" variant="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-1">
      <Text accessibilityRole="header" variant="label" color="foreground-tertiary" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function RowSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
