import { printable } from '../fonts';
import { renderNamePicture, type NamePicture } from '../pictures/namePicture';
import type { Booklet, Frame } from './Booklet';
import { COLORS, type TextStyle } from './theme';

const NAME_WHEN_UNPRINTABLE = 'Art Quilt';

/** The design's name as it is printed: in type if possible, or else as a picture. */
export type Nameplate = string | NamePicture;

export const nameplateOf = (name: string): Nameplate =>
  renderNamePicture(name, COLORS.ink) ?? (printable(name) || NAME_WHEN_UNPRINTABLE);

/** On one line, whatever its length. */
export function drawName(booklet: Booklet, style: TextStyle, frame: Frame): void {
  const { nameplate } = booklet;
  if (typeof nameplate === 'string') return booklet.caption(nameplate, style, frame);
  const size = Math.min(style.size, frame.width / nameplate.width);
  const { x, y } = booklet.penPosition(nameplate.width * size, style, frame);
  booklet.image(nameplate.dataUrl, x, y - nameplate.baseline * size, { height: nameplate.height * size });
}
