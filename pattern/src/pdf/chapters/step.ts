export interface Step {
  readonly title: string;
  /** A paragraph that does not apply to this design is false. */
  readonly paragraphs: readonly (string | false)[];
}

/** The numbers of the PDF's full-size pages, and of the map between them. */
export interface GuidePages {
  readonly tracing: readonly number[];
  readonly map: number;
  readonly fusing: readonly number[];
}
