import type { KitOrder, KitOrderClosure, KitOrderStatus } from '@pressleaf/core/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { Tint } from '../../theme';
import type { IconGlyph } from '../common/basics/Icon';

type OrderState = KitOrderStatus | KitOrderClosure | 'refundDue' | 'refunded';

/** The one thing that the buyer most needs to know of an order. */
export function stateOf({ status, closure, refund }: KitOrder): OrderState {
  if (refund === 'none') return closure ?? status;
  return refund === 'due' ? 'refundDue' : 'refunded';
}

export const ORDER_LOOKS: Record<OrderState, { readonly icon: IconGlyph; readonly tint: Tint }> = {
  pending: { icon: Clock, tint: 'accent' },
  paid: { icon: CircleCheck, tint: 'success' },
  shipped: { icon: Truck, tint: 'success' },
  failed: { icon: TriangleAlert, tint: 'danger' },
  cancelled: { icon: CircleX, tint: 'accent' },
  replaced: { icon: CircleX, tint: 'accent' },
  discontinued: { icon: TriangleAlert, tint: 'danger' },
  refundDue: { icon: Clock, tint: 'accent' },
  refunded: { icon: CircleCheck, tint: 'success' },
};
