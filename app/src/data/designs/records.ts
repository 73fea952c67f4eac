import { designSchema, type Design } from '@pressleaf/core';
import type { KeyValueStorage } from '../../domain/services';
import { parseRecord } from '../storedJson';
import { designSummarySchema, type DesignSummary } from './summary';

/** Every key of a design starts with this. */
export const designPrefix = (id: string): string => `designs/${id}/`;

/** Every file of a design is in this. */
export const picturesFolder = (id: string): string => `thumbnails/${id}`;

const contentKey = (id: string): string => `${designPrefix(id)}content`;
const summaryKey = (id: string): string => `${designPrefix(id)}summary`;
const spareOf = (key: string): string => `${key}.spare`;
const SUMMARY_KEY = /^(designs\/[^/]+\/summary)(?:\.spare)?$/;

interface StoredContent {
  readonly design: Design;
  readonly text: string;
  /** The record was damaged, and this is the copy from the save before it. */
  readonly recovered: boolean;
}

export async function readContent(storage: KeyValueStorage, id: string): Promise<StoredContent | null> {
  for (const key of [contentKey(id), spareOf(contentKey(id))]) {
    const text = await storage.get(key);
    const design = parseRecord(designSchema, text);
    if (text && design) return { design, text, recovered: key !== contentKey(id) };
  }
  return null;
}

export const contentEntries = (id: string, text: string, lastGoodText = text): Record<string, string> => ({
  [contentKey(id)]: text,
  [spareOf(contentKey(id))]: lastGoodText,
});

export function summaryEntries(summary: DesignSummary): Record<string, string> {
  const text = JSON.stringify(summary);
  return { [summaryKey(summary.id)]: text, [spareOf(summaryKey(summary.id))]: text };
}

export async function readSummaries(storage: KeyValueStorage): Promise<DesignSummary[]> {
  const keys = [...new Set((await storage.keys()).flatMap(key => SUMMARY_KEY.exec(key)?.[1] ?? []))];
  const texts = await storage.getMany(keys);
  const summaries = await Promise.all(
    keys.map(
      async key =>
        parseRecord(designSummarySchema, texts[key]) ??
        parseRecord(designSummarySchema, await storage.get(spareOf(key))),
    ),
  );
  return summaries.filter(summary => summary !== null);
}
