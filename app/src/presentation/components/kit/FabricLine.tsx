import { formatMoney } from '@pressleaf/core';
import type { ReactElement, ReactNode } from 'react';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import FabricSwatch from '../fabricPicker/FabricSwatch';

interface Props {
  readonly fabricId: string;
  readonly name: string;
  readonly sku: string;
  readonly amount: string;
  readonly priceCents: number;
  readonly currency: string;
  readonly children?: ReactNode;
}

export default function FabricLine({
  fabricId,
  name,
  sku,
  amount,
  priceCents,
  currency,
  children,
}: Props): ReactElement {
  return (
    <ListRow
      leading={<FabricSwatch fabricId={fabricId} size={48} />}
      title={name}
      subtitle={sku}
      trailing={<Text>{formatMoney(priceCents, currency)}</Text>}
    >
      <Text variant="small">{amount}</Text>
      {children}
    </ListRow>
  );
}
