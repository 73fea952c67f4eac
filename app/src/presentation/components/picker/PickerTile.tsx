import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { pickerStrings } from '../../strings/pickers';
import Tappable from '../common/buttons/Tappable';
import { toggledProps } from '../common/buttons/toggledProps';

interface Props {
  readonly label: string;
  readonly selected?: boolean;
  /** A double tap counts as one, for a tile that closes its picker. */
  readonly once?: boolean;
  readonly onPick: () => void;
  readonly onPreview: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const SCREEN_READER_ACTIONS = [{ name: 'longpress', label: pickerStrings.closerLook }];

/** A tap picks it, and a long press previews it. */
export default function PickerTile({ label, selected, once, onPick, onPreview, style, children }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      {...toggledProps(selected)}
      once={once}
      onPress={onPick}
      onLongPress={onPreview}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={onPreview}
      style={style}
    >
      {children}
    </Tappable>
  );
}
