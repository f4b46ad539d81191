import * as Linking from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { t } from '@/i18n/i18n';
import { showToast } from '@/state/overlay-store';

export interface TextSegment {
  text: string;
  url?: string;
}

/** Splits text into plain segments and segments that link to a web or email address. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isLink = token.isLink && /^(https?|mailto):/i.test(url);
    return { text: token.toString(), url: isLink ? url : undefined };
  });
}

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.cannotOpenLink'), 'error'));
}
