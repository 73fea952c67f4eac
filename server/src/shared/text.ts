import { createHash } from 'node:crypto';

export const digest = (content: string | Uint8Array): string => createHash('sha256').update(content).digest('hex');

/** For comparing names as people type them: no case, accents, spaces or punctuation. */
export const looseKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
