import { formatMoney } from '@pressleaf/core';
import type { KitQuote } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { kitStrings } from '../../strings/kit';
import ListRow from '../common/cards/ListRow';
import Text from '../common/basics/Text';

export default function TotalRow({ of }: { readonly of: Pick<KitQuote, 'totalCents' | 'currency'> }): ReactElement {
  return (
    <ListRow
      title={kitStrings.total}
      trailing={<Text variant="title">{formatMoney(of.totalCents, of.currency)}</Text>}
    />
  );
}
