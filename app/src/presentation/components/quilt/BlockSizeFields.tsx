import { blockSideSchema, typedInches } from '@pressleaf/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { designStrings } from '../../strings/designs';
import { space } from '../../theme';
import FormField from '../common/forms/FormField';

const LABEL_WIDTH = 100;

export const blockSizeShape = { widthIn: typedInches(blockSideSchema), heightIn: typedInches(blockSideSchema) };

interface Props<Typed extends Record<keyof typeof blockSizeShape, string>, Parsed> {
  readonly control: Control<Typed, unknown, Parsed>;
}

/** Width and height, for a form whose schema holds `blockSizeShape`. */
export default function BlockSizeFields<Typed extends Record<keyof typeof blockSizeShape, string>, Parsed>({
  control,
}: Props<Typed, Parsed>): ReactElement {
  // With large text the two stack, before a label would wrap and put them out of line.
  const flexBasis = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {(['widthIn', 'heightIn'] as const).map(side => (
        <FormField
          key={side}
          takes="inches"
          control={control}
          name={side as FieldPath<Typed>}
          label={designStrings.sides[side]}
          suffix={designStrings.inches}
          style={[styles.side, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  side: { flexGrow: 1, flexShrink: 1 },
});
