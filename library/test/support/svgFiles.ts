import { bundledCatalog } from '../../src';
import { convertSvg } from '../../src/import/convertSvg';

export const catalog = bundledCatalog();
const NAMESPACES =
  'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:inkscape="urn:i" xmlns:serif="urn:s"';
export const svg = (body: string, page = 'viewBox="0 0 100 100"') => `<svg ${NAMESPACES} ${page}>${body}</svg>`;
export const convert = (text: string, choices: Record<string, string> = {}) =>
  convertSvg(text, 10, catalog.fabrics, new Map(Object.entries(choices)))[0];
export const namesIn = (text: string) => convert(text).geometry.pieces.map(piece => piece.name);

export const BAR = '<rect width="100" height="50"/>';
export const DISC = '<circle cx="50" cy="50" r="50"/>';
export const SQUARE = '<rect width="100" height="100"/>';
