import { buffer } from 'node:stream/consumers';
import { constants, deflateSync } from 'node:zlib';
import { boxHeight, boxWidth, type Box, type Point, type Size } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import PDFDocument from 'pdfkit';
import { canSet, FACES, fontOf, printable, type Face } from '../fonts';
import { PAPERS, POINTS_PER_INCH } from '../layout/paper';
import { nameplateOf, type Nameplate } from './nameplate';
import { COLORS, type TextStyle } from './theme';

/** Where text goes, in points from the page's top-left corner. */
export interface Frame {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly align?: 'left' | 'center' | 'right';
}

/** A data URL, which pdfkit embeds once however often it is drawn. */
export type Picture = string;

const ALIGN_SHARE = { left: 0, center: 0.5, right: 1 };
const CAP_HEIGHT = 0.72;
/** In letters. What follows a comma is taken for an entry in a list if it is no longer than this. */
const LONGEST_ENTRY = 20;

/** Fraunces has no eighths, Greek or Cyrillic. */
const faceFor = (text: string, face: Face): Face => (face === 'title' && !canSet(face, text) ? 'strong' : face);

/** Breaks at spaces, and within a word only if it is wider than a line. */
function brokenToFit(text: string, width: number, widthOf: (part: string) => number): string[] {
  const lines: string[] = [];
  const space = widthOf(' ');
  let room = -Infinity;
  for (const word of text.split(' ')) {
    const spaced = `${word} `;
    for (const part of widthOf(spaced) > width + space ? [...spaced] : [spaced]) {
      const advance = widthOf(part);
      const startsLine = advance > room + space;
      lines.push(startsLine ? part : `${lines.pop()}${part}`);
      room = (startsLine ? width : room) - advance;
    }
  }
  return lines.map(line => line.trim());
}

/** A PDF in Pressleaf's type. Text never starts a page by itself, and never shows a letter that its face lacks. */
export class Booklet extends PDFDocument {
  /** The size of the pages being drawn, as they are read. */
  sheet: Size;
  readonly nameplate: Nameplate;
  /** Of the page being drawn, from 1. */
  pageNumber = 0;
  private isSideways = false;
  private pageContent = '';
  private readonly channels = new Map<string, string>();
  /** The width of each text in each face, in ems. */
  private readonly measured: Record<Face, Map<string, number>> = {
    title: new Map(),
    text: new Map(),
    strong: new Map(),
  };
  /** A paragraph is measured each time that the chapters are laid out, and again when it is drawn. */
  private readonly broken = new Map<string, readonly string[]>();

  constructor(
    readonly paper: Paper,
    title: string,
  ) {
    super({
      autoFirstPage: false,
      pdfVersion: '1.7',
      lang: 'en-US',
      displayTitle: true,
      // No default face: Helvetica would be neither used nor embedded.
      font: '',
      info: { Title: title, Subject: 'A fusible appliqué pattern', Creator: 'Pressleaf' },
    });
    this.sheet = PAPERS[paper];
    this.nameplate = nameplateOf(title);
    // pdfkit also takes a font that fontkit has parsed, though its typings do not say so.
    for (const face of FACES) this.registerFont(face, fontOf(face) as unknown as Buffer);
  }

  /** pdfkit has no option for `PrintScaling`, so it joins the viewer preferences that `displayTitle` creates. */
  override ref(data: object = {}): PDFKit.PDFKitReference {
    return super.ref('DisplayDocTitle' in data ? { ...data, PrintScaling: 'None', Duplex: 'Simplex' } : data);
  }

  /** pdfkit would make a buffer for each operator, so a page's are handed over together. */
  override addContent(operators: string): this {
    this.pageContent += `${operators}\n`;
    return this;
  }

  /** pdfkit would work a color out each time that it is used, and write each of its channels to 16 places. */
  override fillColor(hex: string): this {
    return this.addContent(`${this.channelsOf(hex)} rg`);
  }

  override strokeColor(hex: string): this {
    return this.addContent(`${this.channelsOf(hex)} RG`);
  }

  get pageWidth(): number {
    return this.sheet.widthIn * POINTS_PER_INCH;
  }

  get pageHeight(): number {
    return this.sheet.heightIn * POINTS_PER_INCH;
  }

  /** For the pages that follow. A `sideways` one is printed on its side, so that its height lies across the printer. */
  changePaper(sheet: Size, sideways = false): void {
    this.sheet = sheet;
    this.isSideways = sideways;
  }

  startPage(): void {
    this.closePage();
    const { pageWidth, pageHeight } = this;
    this.addPage({ margin: 0, size: this.isSideways ? [pageHeight, pageWidth] : [pageWidth, pageHeight] });
    if (this.isSideways) this.transform(0, 1, -1, 0, pageHeight, 0);
    this.pageNumber += 1;
  }

  widthOfText(text: string, { face, size, tracking = 0 }: TextStyle): number {
    const measured = this.measured[face];
    let ems = measured.get(text);
    if (ems === undefined) measured.set(text, (ems = this.font(faceFor(text, face), 1).widthOfString(text)));
    return ems * size + tracking * (text.length - 1);
  }

  breakLines(text: string, style: TextStyle, width: number): readonly string[] {
    const key = `${style.face} ${style.size} ${style.tracking} ${width} ${text}`;
    let lines = this.broken.get(key);
    if (!lines)
      this.broken.set(key, (lines = brokenToFit(printable(text), width, part => this.widthOfText(part, style))));
    return lines;
  }

  heightOfText(text: string, style: TextStyle, width: number): number {
    return this.breakLines(text, style, width).length * style.leading;
  }

  /** Returns the y just below it. */
  paragraph(text: string, style: TextStyle, frame: Frame): number {
    const lines = this.breakLines(text, style, frame.width);
    lines.forEach((line, index) => this.setLine(line, style, { ...frame, y: frame.y + index * style.leading }));
    return frame.y + lines.length * style.leading;
  }

  /** One line, cut short with an ellipsis if need be. */
  caption(text: string, style: TextStyle, frame: Frame): void {
    let line = printable(text);
    for (const letters = [...line]; letters.length > 1 && this.widthOfText(line, style) > frame.width;) {
      // A list loses its last entry whole, rather than ending in half a name.
      const comma = letters.lastIndexOf(',');
      letters.length = comma > 0 && letters.length - comma <= LONGEST_ENTRY ? comma : letters.length - 1;
      line = `${letters.join('').trimEnd()}…`;
    }
    this.setLine(line, style, frame);
  }

  /** Adds a box to the path. */
  box(box: Box): this {
    return this.rect(box.left, box.top, boxWidth(box), boxHeight(box));
  }

  rule(x: number, y: number, width: number, color = COLORS.rule): void {
    this.moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.6)
      .stroke(color);
  }

  /** The design's name, on one line whatever its length. */
  designName(style: TextStyle, frame: Frame): void {
    const { nameplate } = this;
    if (typeof nameplate === 'string') return this.caption(nameplate, style, frame);
    const size = Math.min(style.size, frame.width / nameplate.width);
    const { x, y } = this.penPosition(nameplate.width * size, style, frame);
    this.image(nameplate.dataUrl, x, y - nameplate.baseline * size, { height: nameplate.height * size });
  }

  /** A line of running stitches, as in Pressleaf's mark. */
  stitches(x: number, y: number, width: number): void {
    this.save().dash(5, { space: 4 }).lineCap('round').lineWidth(1.2);
    this.moveTo(x, y)
      .lineTo(x + width, y)
      .stroke(COLORS.marigold)
      .restore();
  }

  finish(): Promise<Buffer> {
    this.closePage();
    this.end();
    return buffer(this);
  }

  /** The left end of the baseline for a line of the given width. */
  penPosition(lineWidth: number, style: TextStyle, { x, y, width, align = 'left' }: Frame): Point {
    return { x: x + (width - lineWidth) * ALIGN_SHARE[align], y: y + (style.leading + CAP_HEIGHT * style.size) / 2 };
  }

  private channelsOf(hex: string): string {
    let channels = this.channels.get(hex);
    if (!channels) {
      channels = [1, 3, 5].map(at => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');
      this.channels.set(hex, channels);
    }
    return channels;
  }

  /** pdfkit has no option for how hard to compress, and on rows of digits its level is several times slower than this. */
  private closePage(): void {
    if (!this.pageContent) return;
    const { content } = this.page;
    content.compress = false;
    Object.assign(content.data, { Filter: 'FlateDecode' });
    content.write(deflateSync(Buffer.from(this.pageContent, 'latin1'), { level: constants.Z_BEST_SPEED }));
    this.pageContent = '';
  }

  private setLine(line: string, style: TextStyle, frame: Frame): void {
    const { x, y } = this.penPosition(frame.align ? this.widthOfText(line, style) : 0, style, frame);
    const options = { lineBreak: false, baseline: 'alphabetic', characterSpacing: style.tracking } as const;
    this.font(faceFor(line, style.face), style.size);
    this.fillColor(style.color).text(line, x, y, options);
  }
}
