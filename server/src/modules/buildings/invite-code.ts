import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { normalizeCode } from '../../normalize-text.js';

const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(INVITE_CODE_LENGTH, `must have ${INVITE_CODE_LENGTH} letters or digits`)
  .meta({ description: 'Letter case, spaces and dashes are ignored.' });

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
