/** The monthly packs that ship with the server, by id. Each is released on the first of its month. */
export const PACK_TITLES = {
  '2027-01': 'Winter Woods',
  '2027-02': 'Hearts and Hearth',
  '2027-03': 'First Signs of Spring',
  '2027-04': 'Spring Celebrations',
  '2027-05': 'May Gardens',
  '2027-06': 'Summer by the Sea',
  '2027-07': 'Picnics and Fireworks',
  '2027-08': 'County Fair',
  '2027-09': 'Apples and School Days',
  '2027-10': 'October Nights',
  '2027-11': 'Giving Thanks',
  '2027-12': 'Winter Holidays',
} as const;
export type PackId = keyof typeof PACK_TITLES;

const FIRST_RELEASE_DATE = '2026-12-01';

export const releaseDateOf = (pack: string | undefined): string => (pack ? `${pack}-01` : FIRST_RELEASE_DATE);

export const STUDIO_CREDIT = 'Pressleaf Studio';

/** LICENSE-ARTWORK.md has the terms. */
export const STUDIO_LICENSE = 'Pressleaf Artwork License: you may make, show and sell your quilts';
