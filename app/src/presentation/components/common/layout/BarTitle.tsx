import type { ReactElement } from 'react';
import { BAR_TEXT_SCALE, type TextVariant } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** Leave it out for the screen's own heading. */
  readonly level?: number;
  readonly variant?: TextVariant;
  /** The most that the title and the subtitle may each take. */
  readonly lines?: number;
}

/** The words at the top of a screen, sheet or panel. */
export default function BarTitle({ title, subtitle, level, variant = 'heading', lines = 1 }: Props): ReactElement {
  const fit = { numberOfLines: lines, maxFontSizeMultiplier: BAR_TEXT_SCALE };
  return (
    <>
      <Text role="heading" aria-level={level} variant={variant} {...fit}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" {...fit}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}
