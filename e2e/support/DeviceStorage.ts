import type { Page } from '@playwright/test';
import { contentEntries, summaryEntries } from '@pressleaf/app/src/data/designs/records';
import { editedSummary, type DesignSummary } from '@pressleaf/app/src/data/designs/summary';
import type { Design } from '@pressleaf/core';

type Rows = Record<string, string>;

/** Runs in the page: stores the given rows, then returns every row. */
function exchangeRows(given: Rows): Promise<Rows> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('pressleaf');
    opening.addEventListener('error', () => reject(opening.error));
    opening.addEventListener('success', () => {
      const transaction = opening.result.transaction('entries', 'readwrite');
      const entries = transaction.objectStore('entries');
      for (const [key, value] of Object.entries(given)) entries.put(value, key);
      const [keys, values] = [entries.getAllKeys(), entries.getAll()];
      transaction.addEventListener('complete', () => {
        opening.result.close();
        resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
      });
    });
  });
}

/** What the app has really stored on the device, behind its back. */
export class DeviceStorage {
  constructor(private readonly page: Page) {}

  write(rows: Rows) {
    return this.page.evaluate(exchangeRows, rows);
  }

  rows() {
    return this.write({});
  }

  designs() {
    return this.records<Design>('/content');
  }

  summaries() {
    return this.records<DesignSummary>('/summary');
  }

  /** Stores a guest's designs, which the app finds at its next start. */
  seed(...designs: Design[]) {
    const rows = designs.map(design => ({
      ...contentEntries(design.id, JSON.stringify(design)),
      ...summaryEntries(editedSummary(design, undefined, null)),
    }));
    return this.write(Object.assign({}, ...rows));
  }

  private async records<Value>(ending: string): Promise<Value[]> {
    const rows = Object.entries(await this.rows());
    return rows
      .filter(([key]) => key.startsWith('designs/') && key.endsWith(ending))
      .map(([, text]) => JSON.parse(text));
  }
}
