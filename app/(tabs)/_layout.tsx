import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/navigation/tab-bar';
import { Icon } from '@/components/ui/icon';
import { useUnreadCount } from '@/hooks/conversations';
import { useAdminCounts } from '@/hooks/use-admin-counts';

function createTabIcon(name: 'home' | 'chatbubbles' | 'people' | 'settings') {
  return function TabIcon({ focused, size }: { focused: boolean; size: number }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        color={focused ? 'link' : 'foreground-tertiary'}
        size={size}
      />
    );
  };
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const { requestCount, reportCount } = useAdminCounts();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={{ title: t('feed.title'), tabBarIcon: createTabIcon('home') }}
      />
      <Tabs.Screen
        name="conversations"
        options={{
          title: t('conversations.title'),
          tabBarIcon: createTabIcon('chatbubbles'),
          tabBarBadge: unreadCount,
        }}
      />
      <Tabs.Screen
        name="directory"
        options={{ title: t('directory.title'), tabBarIcon: createTabIcon('people') }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: t('settings.title'),
          tabBarIcon: createTabIcon('settings'),
          tabBarBadge: requestCount + reportCount,
        }}
      />
    </Tabs>
  );
}
