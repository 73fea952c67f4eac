const MOST_LINES = 3;
const NARROWED = 0.85;

function wrap(caption: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  // A measure stays on the same line as its unit.
  for (const word of caption.split(/ (?!inch)/)) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && fits(longer)) lines.splice(-1, 1, longer);
    else lines.push(word);
  }
  return lines;
}

/** As few lines as fit, narrowed where that saves a word from standing alone on the last. */
export function captionLines(caption: string, width: number, widthOf: (line: string) => number): string[] {
  const widest = wrap(caption, line => widthOf(line) <= width);
  if (widest.length > MOST_LINES) throw new Error(`Shorten this caption to ${MOST_LINES} lines: ${caption}`);
  if (widest.at(-1)?.includes(' ')) return widest;
  const narrowed = wrap(caption, line => widthOf(line) <= NARROWED * width);
  return narrowed.length > widest.length ? widest : narrowed;
}
