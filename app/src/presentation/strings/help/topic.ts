/** In the steps and the tip, `**Done**` is a word that the quilter will find on screen. It is shown in bold. */
export interface HelpTopic {
  readonly title: string;
  readonly steps: readonly string[];
  /** What the picture shows, as its caption. */
  readonly picture: string;
  readonly tip: string;
}
