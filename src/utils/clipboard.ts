import * as Clipboard from 'expo-clipboard';
import { t } from '@/i18n/i18n';
import { showToast } from '@/state/overlay-store';

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast(t('common.copied'));
}
