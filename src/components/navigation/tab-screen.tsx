import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HasBottomBarContext, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBuilding } from '@/hooks/me';

const NARROW_WINDOW_WIDTH = 360;

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** The line above the title. Defaults to the building's name. */
  overline?: string;
  actions?: ReactNode;
}

export function TabScreen({ title, overline, actions, children }: TabScreenProps) {
  const building = useBuilding();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <HasBottomBarContext value>
      <Screen>
        <View className="flex-row items-center gap-2 px-4 py-3">
          <View className="flex-1">
            <Text variant="toolbar" color="link" numberOfLines={1}>
              {overline ?? building?.name}
            </Text>
            <Text
              accessibilityRole="header"
              variant={isNarrow ? 'subtitle' : 'title'}
              numberOfLines={1}
            >
              {title}
            </Text>
          </View>
          {actions}
        </View>
        {children}
      </Screen>
    </HasBottomBarContext>
  );
}
