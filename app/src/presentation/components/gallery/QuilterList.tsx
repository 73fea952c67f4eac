import type { ListedQuilter } from '@pressleaf/core/api';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { PagedSource } from '../../../data/api/source';
import { usePages } from '../../hooks/usePages';
import { formatDate } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import PagedList from '../common/cards/PagedList';
import EmptyState from '../common/status/EmptyState';
import { ActionButton } from './ActionControls';
import type { GalleryAction } from './galleryActions';

interface Props {
  readonly source: PagedSource<ListedQuilter>;
  readonly empty: { readonly title: string; readonly message: string };
  /** What takes a quilter off the list. */
  readonly actionFor: (quilter: ListedQuilter) => GalleryAction;
}

/** The quilters who are blocked, or those who are suspended. */
export default function QuilterList({ source, empty, actionFor }: Props): ReactElement {
  const pages = usePages(source);
  return (
    <PagedList pages={pages} empty={<EmptyState icon={Users} {...empty} />}>
      {quilters => (
        <Card rows>
          {quilters.map(quilter => (
            <ListRow
              key={quilter.id}
              title={quilter.handle}
              subtitle={galleryStrings.since(formatDate(quilter.since))}
              trailing={<ActionButton action={actionFor(quilter)} />}
            />
          ))}
        </Card>
      )}
    </PagedList>
  );
}
