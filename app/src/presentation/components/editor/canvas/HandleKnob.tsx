import type { Point } from '@pressleaf/core';
import Move from 'lucide-react-native/icons/move';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pin from 'lucide-react-native/icons/pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Handle, HandleKind } from '../../../../domain/editor/tools/tool';
import { HANDLE_TARGET } from '../../../../domain/editor/tools/touchTargets';
import { editorStrings } from '../../../strings/editor';
import { colors, radius, size } from '../../../theme';
import Icon, { type IconGlyph } from '../../common/basics/Icon';

/** A handle with no icon is a point of an outline: round where it is smooth, and square where it is sharp. */
const ICONS: Partial<Record<HandleKind, IconGlyph>> = {
  rotate: RotateCw,
  resize: MoveDiagonal,
  move: Move,
  stretch: MoveHorizontal,
  pin: Pin,
};

/** Only draws the handle. The canvas takes the touches, so that a pinch can start on one. */
function HandleKnob({ kind, x, y, chosen, degrees = 0 }: Omit<Handle, 'at'> & Point): ReactElement {
  const icon = ICONS[kind];
  const pointStyle = [chosen ? styles.chosenPoint : styles.point, kind === 'sharpPoint' && styles.sharp];
  return (
    <View role="img" aria-label={editorStrings.canvas.handles[kind]} style={[styles.target, { left: x, top: y }]}>
      <View
        style={[
          styles.knob,
          !icon && pointStyle,
          (kind === 'stretch' || kind === 'pin') && styles.side,
          { transform: [{ rotate: `${degrees}deg` }] },
        ]}
      >
        {icon && <Icon icon={icon} tone="onAccent" size={size.iconSmall} />}
      </View>
    </View>
  );
}

// While one point of an outline is dragged, the others are not drawn again.
export default memo(HandleKnob);

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: {
    ...CENTERED,
    position: 'absolute',
    width: HANDLE_TARGET,
    height: HANDLE_TARGET,
    margin: -HANDLE_TARGET / 2,
  },
  knob: {
    ...CENTERED,
    width: 32,
    height: 32,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  side: { width: 26, height: 26, backgroundColor: colors.text },
  point: { width: 20, height: 20, backgroundColor: colors.text },
  chosenPoint: { width: 26, height: 26 },
  sharp: { borderRadius: 2 },
});
