import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE } from '@pressleaf/core/api';
import type { Mail } from '../../../shared/mailer';
import { MINUTE_MS } from '../../../shared/time';
import type { SignInCodeRow } from './auth.entities';

const { digits, minutes, tries } = SIGN_IN_CODE;
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export const randomCode = (): string => String(randomInt(10 ** digits)).padStart(digits, '0');

/** A slow hash, because there are only a million codes to try against a stolen one. */
export const hashCode = async (code: string, salt: string): Promise<string> =>
  (await deriveKey(code, salt, 32)).toString('hex');

export const canBeTried = (code: SignInCodeRow, now: number): boolean =>
  !code.used && code.tries < tries && now < code.createdAt + minutes * MINUTE_MS;

export const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Pressleaf sign-in code`,
  text: [
    `Your Pressleaf sign-in code is ${code}.`,
    `It works once, for the next ${minutes} minutes.`,
    'If you did not ask for it, you can ignore this e-mail.',
  ].join('\n\n'),
});
