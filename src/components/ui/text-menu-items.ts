import { uniqBy } from 'es-toolkit';
import { t } from '@/i18n/i18n';
import { usePreferencesStore } from '@/state/preferences-store';
import { speakText } from '@/state/speech-store';
import { copyText } from '@/utils/clipboard';
import { openUrl, splitLinks } from '@/utils/links';
import type { MenuItem } from './sheets';

/** The actions on a user's text. Its links are repeated, because a screen reader cannot reach them. */
export function getTextMenuItems(text: string | null | undefined): MenuItem[] {
  if (!text) return [];
  const speechItem: MenuItem = {
    icon: 'volume-high',
    title: t('speech.start'),
    onPress: () => speakText(text),
  };
  const linkItems = uniqBy(splitLinks(text), (segment) => segment.url).flatMap(
    ({ text: title, url }): MenuItem | [] =>
      url
        ? { icon: url.startsWith('tel:') ? 'call' : 'link', title, onPress: () => openUrl(url) }
        : [],
  );
  return [
    { icon: 'copy', title: t('common.copy'), onPress: () => copyText(text) },
    ...(usePreferencesStore.getState().canReadAloud ? [speechItem] : []),
    ...linkItems,
  ];
}
