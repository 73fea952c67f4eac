export interface Typeface {
  readonly id: string;
  readonly title: string;
  readonly fontModule: string;
  readonly credit: string;
  /** Large enough that the thinnest stroke can be cut. */
  readonly capHeightIn: number;
  /** Its letters run into each other, so a word is cut as one piece. */
  readonly joined?: boolean;
}

export const FONT_LICENSE = 'SIL Open Font License 1.1';

export const TYPEFACES: readonly Typeface[] = [
  {
    id: 'serif',
    title: 'Heirloom Serif',
    fontModule: '@expo-google-fonts/fraunces/800ExtraBold/Fraunces_800ExtraBold.ttf',
    credit: 'Fraunces, © 2018 The Fraunces Project Authors',
    capHeightIn: 4,
  },
  {
    id: 'rounded',
    title: 'Soft Round',
    fontModule: '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
    credit: 'Fredoka, © 2016 The Fredoka Project Authors',
    capHeightIn: 4,
  },
  {
    id: 'script',
    title: 'Ribbon Script',
    fontModule: '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf',
    credit: 'Pacifico, © 2018 The Pacifico Project Authors',
    capHeightIn: 4,
    joined: true,
  },
];

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÑÒÓÔÕÖØŒÙÚÛÜÝŸ';

const MARK_NAMES: Readonly<Record<string, string>> = {
  '.': 'period',
  ',': 'comma',
  ':': 'colon',
  ';': 'semicolon',
  '!': 'exclamation point',
  '?': 'question mark',
  '¡': 'opening exclamation point',
  '¿': 'opening question mark',
  "'": 'straight apostrophe',
  '’': 'apostrophe',
  '‘': 'opening single quote',
  '"': 'straight quote',
  '“': 'opening quote',
  '”': 'closing quote',
  '„': 'low quote',
  '‚': 'low single quote',
  '«': 'left angle quote',
  '»': 'right angle quote',
  '‹': 'left single angle quote',
  '›': 'right single angle quote',
  '-': 'hyphen',
  '–': 'short dash',
  '—': 'long dash',
  '(': 'opening parenthesis',
  ')': 'closing parenthesis',
  '/': 'slash',
  '&': 'ampersand',
  '+': 'plus sign',
  '=': 'equals sign',
  '*': 'asterisk',
  '#': 'number sign',
  '@': 'at sign',
  $: 'dollar sign',
  '%': 'percent sign',
};

export const CHARACTERS = [...`${CAPITALS}${CAPITALS.toLowerCase()}ß0123456789`, ...Object.keys(MARK_NAMES)];

export const nameOfCharacter = (character: string): string =>
  MARK_NAMES[character] ?? `${/\d/.test(character) ? 'number' : 'letter'} ${character}`;
