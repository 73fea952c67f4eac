import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, size as sizes, type Tone } from '../../../theme';

/** Import each singly, as `lucide-react-native/icons/heart`: the whole set weighs megabytes. */
export type IconGlyph = LucideIcon;

interface Props {
  readonly icon: IconGlyph;
  readonly tone?: Tone;
  readonly size?: number;
  readonly filled?: boolean;
}

function Icon({ icon: Glyph, tone = 'text', size = sizes.icon, filled }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} fill={filled ? colors[tone] : 'none'} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}

export default memo(Icon);
