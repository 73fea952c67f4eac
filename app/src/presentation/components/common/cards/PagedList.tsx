import type { ReactElement, ReactNode } from 'react';
import type { Pages } from '../../../hooks/usePages';
import { commonStrings } from '../../../strings/common';
import Button from '../buttons/Button';
import Loaded from '../status/Loaded';

interface Props<Item> {
  readonly pages: Pages<Item>;
  readonly empty: ReactNode;
  readonly children: (items: Item[]) => ReactNode;
}

/** A short list inside a scrolling screen, with a button for the next page. */
export default function PagedList<Item>({ pages, empty, children }: Props<Item>): ReactElement {
  return (
    <Loaded from={pages}>
      {items => (
        <>
          {items.length > 0 ? children(items) : empty}
          {pages.hasMore && (
            <Button
              variant="secondary"
              label={commonStrings.showMore}
              busy={pages.isLoadingMore}
              onPress={pages.loadMore}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
