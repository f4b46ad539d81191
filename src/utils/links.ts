import * as Linking from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { t } from '@/i18n/i18n';
import { showToast } from '@/state/overlay-store';

export interface TextSegment {
  text: string;
  url?: string;
}

const DIGIT_SEQUENCE_PATTERN = /((?:\+|\b)\d(?:(?:[ \u00A0./-]| ?\(|\) ?)?\d)+\b)/;
/** Fewer digits would also match dates. */
const PHONE_NUMBER_PATTERN = /^\+?\d{9,15}$/;
/** A date followed by an hour, as in "10.03.2026 18:30", has enough digits for a phone number. */
const LEADING_DATE_PATTERN = /^(\d\d?[./-]\d\d?[./-]20\d\d|20\d\d-\d\d-\d\d)\b/;

function splitPhoneNumbers(text: string): TextSegment[] {
  // With a capture group, split puts the matches at the odd indexes.
  return text.split(DIGIT_SEQUENCE_PATTERN).map((part, index) => {
    const number = part.replace('(0)', '').replace(/[^+\d]/g, '');
    const isPhoneNumber =
      index % 2 === 1 && PHONE_NUMBER_PATTERN.test(number) && !LEADING_DATE_PATTERN.test(part);
    return { text: part, url: isPhoneNumber ? `tel:${number}` : undefined };
  });
}

/** Splits text into plain segments, and links to web addresses, email addresses and phone numbers. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).flatMap((token) => {
    const url = token.toHref('https');
    const isLink = token.isLink && /^(https?|mailto):/i.test(url);
    return isLink ? { text: token.toString(), url } : splitPhoneNumbers(token.toString());
  });
}

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.cannotOpenLink'), 'error'));
}
