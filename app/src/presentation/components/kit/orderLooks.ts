import type { KitOrderStatus } from '@pressleaf/core/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { Tint } from '../../theme';
import type { IconGlyph } from '../common/basics/Icon';

export const ORDER_LOOKS: Record<KitOrderStatus, { readonly icon: IconGlyph; readonly tint: Tint }> = {
  pending: { icon: Clock, tint: 'accent' },
  paid: { icon: CircleCheck, tint: 'success' },
  shipped: { icon: Truck, tint: 'success' },
  failed: { icon: TriangleAlert, tint: 'danger' },
};
