import {
  applyMatrix,
  boxContainsPoint,
  boxCenter,
  boxOfPoints,
  type Box,
  type Matrix,
  type Point,
} from '@pressleaf/core';
import type * as PdfJs from 'pdfjs-dist';

// pdf.js is an ES module that loads its own worker, so Node loads it instead of Jest. The minified build has no source
// map, which a test runner would spend seconds reading.
const pdfjs: typeof PdfJs = process.getBuiltinModule('module').createRequire(__filename)(
  'pdfjs-dist/legacy/build/pdf.min.mjs',
);
pdfjs.GlobalWorkerOptions.workerSrc = './pdf.worker.min.mjs';
const { OPS, Util } = pdfjs;
const [MOVE, CURVE, CLOSE] = [0, 2, 4];

export interface Mark {
  points: Point[];
  color: string;
  dashed: boolean;
  curved: boolean;
}

export interface Writing {
  text: string;
  box: Box;
}

/** In inches from the page's top-left corner. */
export interface Page {
  box: Box;
  marks: Mark[];
  writings: Writing[];
  /** Writing on a patch of white, as piece numbers are. */
  labels: Writing[];
  pictures: { box: Box; widthPx: number; heightPx: number }[];
  /** How many letters were drawn with a font's "missing" glyph. */
  missingGlyphs: number;
  text: string;
}

function subpathsOf(data: ArrayLike<number>, matrix: Matrix) {
  const subpaths: { points: Point[]; curved: boolean }[] = [];
  let subpath = { points: [] as Point[], curved: false };
  for (let at = 0; at < data.length;) {
    const operation = data[at++];
    if (operation === MOVE) subpaths.push((subpath = { points: [], curved: false }));
    if (operation === CURVE) [at, subpath.curved] = [at + 4, true];
    if (operation === CLOSE) subpath.points.push(...subpath.points.slice(0, 1));
    else subpath.points.push(applyMatrix(matrix, { x: data[at++] ?? NaN, y: data[at++] ?? NaN }));
  }
  return subpaths;
}

const boxFromOrigin = (matrix: Matrix, corner: Point) =>
  boxOfPoints([{ x: 0, y: 0 }, corner].map(point => applyMatrix(matrix, point)));

const times = (outer: Matrix, inner: ArrayLike<number>) => Util.transform(outer, inner) as unknown as Matrix;

async function readPage(source: PdfJs.PDFPageProxy): Promise<Page> {
  const { width, height, transform } = source.getViewport({ scale: 1 / 72 });
  const box = { left: 0, top: 0, right: width, bottom: height };
  const page: Page = { box, marks: [], writings: [], labels: [], pictures: [], missingGlyphs: 0, text: '' };
  const patches: Box[] = [];
  let state = { matrix: transform as unknown as Matrix, color: '#000000', fill: '#000000', dashed: false, size: 0 };
  const saved: (typeof state)[] = [];
  let pen = state.matrix;

  const { fnArray, argsArray } = await source.getOperatorList();
  fnArray.forEach((operation, index) => {
    const args = argsArray[index];
    if (operation === OPS.save) saved.push({ ...state });
    if (operation === OPS.restore) state = saved.pop() ?? state;
    if (operation === OPS.transform) state.matrix = times(state.matrix, args);
    if (operation === OPS.setStrokeRGBColor) state.color = args[0];
    if (operation === OPS.setFillRGBColor) state.fill = args[0];
    if (operation === OPS.setDash) state.dashed = args[0].length > 0;
    if (operation === OPS.setFont) state.size = args[1];
    if (operation === OPS.setTextMatrix) pen = times(state.matrix, args[0]);
    if (operation === OPS.paintImageXObject) {
      page.pictures.push({ box: boxFromOrigin(state.matrix, { x: 1, y: 1 }), widthPx: args[1], heightPx: args[2] });
    }
    if (operation === OPS.showText) {
      const run: (number | { unicode: string; width: number; originalCharCode: number })[] = args[0];
      const glyphs = run.filter(item => typeof item !== 'number');
      const advance = run.reduce<number>((sum, item) => sum + (typeof item === 'number' ? -item : item.width), 0);
      const corner = { x: (advance * state.size) / 1000, y: 0.73 * state.size };
      page.writings.push({ text: glyphs.map(glyph => glyph.unicode).join(''), box: boxFromOrigin(pen, corner) });
      page.missingGlyphs += glyphs.filter(glyph => glyph.originalCharCode === 0).length;
    }
    if (operation === OPS.constructPath && args[0] !== OPS.endPath) {
      for (const subpath of subpathsOf(args[1][0] ?? [], state.matrix)) {
        if (args[0] === OPS.fill && state.fill === '#ffffff') patches.push(boxOfPoints(subpath.points));
        else
          page.marks.push({ ...subpath, color: args[0] === OPS.fill ? state.fill : state.color, dashed: state.dashed });
      }
    }
  });

  const textIn = (patch: Box) =>
    page.writings.filter(each => boxContainsPoint(patch, boxCenter(each.box))).map(each => each.text);
  page.labels = patches.map(patch => ({ box: patch, text: textIn(patch).join('').replace(/\s/g, ' ') }));
  page.text = textIn(box).join(' ').replace(/\s/g, ' ');
  return page;
}

export async function readPdf(pdf: Buffer) {
  const document = await pdfjs.getDocument({ data: new Uint8Array(pdf), stopAtErrors: true }).promise;
  const pages: Page[] = [];
  for (let number = 1; number <= document.numPages; number++)
    pages.push(await readPage(await document.getPage(number)));
  const read = {
    pages,
    text: pages.map(page => page.text).join(' '),
    bookmarks: [...(await document.getOutline())].map(item => item.title),
    preferences: await document.getViewerPreferences(),
    info: (await document.getMetadata()).info,
  };
  await document.destroy();
  return read;
}
