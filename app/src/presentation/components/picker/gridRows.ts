export interface Section<Item> {
  readonly title?: string;
  readonly note?: string;
  readonly items: readonly Item[];
}

export type GridRow<Item> =
  | { readonly kind: 'heading'; readonly key: string; readonly title: string; readonly note?: string }
  | { readonly kind: 'tiles'; readonly key: string; readonly items: readonly Item[] };

/** A scroll position that survives a change of columns: an item's id or a row's key, and the points past its top. */
export interface GridPlace {
  readonly anchor: string;
  readonly offset: number;
}

export function gridRows<Item extends { readonly id: string }>(
  sections: readonly Section<Item>[],
  columns: number,
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  for (const { title, note, items } of sections) {
    items.forEach((item, index) => {
      if (title && index === 0) rows.push({ kind: 'heading', key: `above ${item.id}`, title, note });
      if (index % columns === 0) rows.push({ kind: 'tiles', key: item.id, items: items.slice(index, index + columns) });
    });
  }
  return rows;
}

export const rowIndexOf = (rows: readonly GridRow<{ readonly id: string }>[], anchor: string | undefined): number =>
  rows.findIndex(row => row.key === anchor || (row.kind === 'tiles' && row.items.some(item => item.id === anchor)));
