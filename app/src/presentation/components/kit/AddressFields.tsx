import type { Address, addressSchema } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { z } from 'zod';
import { kitStrings } from '../../strings/kit';
import { space } from '../../theme';
import FormField from '../common/forms/FormField';

export type AddressForm = UseFormReturn<z.input<typeof addressSchema>, unknown, Address>;

const FIELDS = [
  { name: 'name', autoComplete: 'name', width: 'whole' },
  { name: 'line1', autoComplete: 'address-line1', width: 'whole' },
  { name: 'line2', autoComplete: 'address-line2', width: 'whole' },
  { name: 'city', autoComplete: undefined, width: 'whole' },
  { name: 'region', autoComplete: undefined, width: 'half' },
  { name: 'postalCode', autoComplete: 'postal-code', width: 'half' },
  { name: 'country', autoComplete: 'country', width: 'whole' },
] as const;

const HALF_LABEL_WIDTH = 130;

export default function AddressFields({ form }: { readonly form: AddressForm }): ReactElement {
  // With large text the halves stack, before a label would wrap and put them out of line.
  const flexBasis = HALF_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.fields}>
      {FIELDS.map(({ name, autoComplete, width }, index) => {
        const next = FIELDS[index + 1];
        return (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={kitStrings.address[name]}
            autoComplete={autoComplete}
            autoCapitalize={name === 'postalCode' ? 'characters' : 'words'}
            autoCorrect={false}
            enterKeyHint={next ? 'next' : 'done'}
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => next && form.setFocus(next.name)}
            style={width === 'half' ? [styles.half, { flexBasis }] : styles.whole}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexShrink: 1 },
});
