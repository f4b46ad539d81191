import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/theme/theme';
import { joinLabels } from '@/utils/text';

const ICON_SIZE = 25;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole="tablist"
      className="flex-row border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarBadge, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const count = Number(tabBarBadge ?? 0);
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'foreground-tertiary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={joinLabels(title, count > 0 && t('common.newCount', { count }))}
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-1 pb-2.5 pt-3"
          >
            {isSelected && (
              <View className="absolute top-0 h-[3px] w-12 rounded-b-full bg-primary" />
            )}
            {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
            <Badge count={count} className="absolute left-1/2 top-1 ml-1" />
            <Text variant="tab" color={color} numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
