import { printable } from '../fonts';
import { renderNamePicture, type NamePicture } from '../pictures/namePicture';
import { COLORS } from './theme';

const NAME_WHEN_UNPRINTABLE = 'Art Quilt';

/** The design's name as it is printed: in type if possible, or else as a picture. */
export type Nameplate = string | NamePicture;

export const nameplateOf = (name: string): Nameplate =>
  renderNamePicture(name, COLORS.ink) ?? (printable(name) || NAME_WHEN_UNPRINTABLE);
