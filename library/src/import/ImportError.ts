/** Why a file cannot be imported, and what the artist can do about it. */
export class ImportError extends Error {
  constructor(cause: string, cure: string) {
    super(`${cause}. ${cure}.`);
  }
}

/** A blank page, which is no fault in a file that has others. */
export class NothingToCut extends ImportError {}

export const brokenFile = (detail: string): ImportError =>
  new ImportError(
    `It is not a readable SVG file (${detail.replace(/\.$/, '')})`,
    'Save it again from the drawing program as SVG',
  );

export const tooIntricate = (detail: string): ImportError =>
  new ImportError(detail, 'Simplify the drawing to the few dozen shapes that a quilter would cut');
