import { domainToASCII } from 'node:url';
import { removeInvisibleCharacters } from '../../normalize-text.js';

/** Dot-separated atoms, which may hold non-ASCII letters (RFC 6531). */
const LOCAL_PART_PATTERN = /^[\p{L}\p{M}\p{N}_'&=+-]+(\.[\p{L}\p{M}\p{N}_'&=+-]+)*$/u;
const ASCII_DOMAIN_PATTERN = /^([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

/** Removes what pasting adds around an address: final punctuation, "Name <…>" and "mailto:". */
function extractAddress(text: string): string {
  return text
    .replace(/[.,;]$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:([^?]*)(\?.*)?$/, '$1')
    .trim();
}

/** Gives all spellings of an address one form: lower case, with its domain in Punycode. */
export function normalizeEmailAddress(input: string): string {
  const text = removeInvisibleCharacters(input).normalize('NFKC').trim().toLowerCase();
  return extractAddress(text)
    .replaceAll('’', "'")
    .replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain));
}

/** address must be a result of normalizeEmailAddress. */
export function isEmailAddress(address: string): boolean {
  const [localPart = '', domain = '', ...extraParts] = address.split('@');
  return (
    extraParts.length === 0 &&
    LOCAL_PART_PATTERN.test(localPart) &&
    ASCII_DOMAIN_PATTERN.test(domain)
  );
}
