import { z } from 'zod';

export const timeSchema = z.iso.datetime();

/** In code points, so that an emoji is one character. */
export const characterCount = (text: string): number => [...text].length;

/** Trimmed text. It may be empty unless `whenEmpty` gives the message for that. */
export function typedText(max: number, whenEmpty?: string): z.ZodString {
  const text = z.string(whenEmpty).trim();
  return (whenEmpty ? text.min(1, whenEmpty) : text).refine(
    value => characterCount(value) <= max,
    `Use at most ${max} characters`,
  );
}

/** What the info box shows. The size is the finished one. */
export const quiltFactsSchema = z.object({
  widthIn: z.number(),
  heightIn: z.number(),
  pieceCount: z.int(),
  fabricCount: z.int(),
});
export type QuiltFacts = z.infer<typeof quiltFactsSchema>;
