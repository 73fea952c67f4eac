/** The monthly packs that ship with the server, by id. Each is released on the first of its month. */
export const PACK_TITLES = {
  '2027-01': 'Winter Woods',
  '2027-02': 'Hearts and Hearth',
  '2027-03': 'First Signs of Spring',
} as const;
export type PackId = keyof typeof PACK_TITLES;

const FIRST_RELEASE_DATE = '2026-12-01';

export const releaseDateOf = (pack: string | undefined): string => (pack ? `${pack}-01` : FIRST_RELEASE_DATE);

export const STUDIO_CREDIT = 'Pressleaf Studio';

/** LICENSE-ARTWORK.md has the terms. */
export const STUDIO_LICENSE = 'Pressleaf Artwork License: you may make, show and sell your quilts';
