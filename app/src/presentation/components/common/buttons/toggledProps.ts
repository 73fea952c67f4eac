import type { AccessibilityProps } from 'react-native';

/** Says that a button is on: phones call that "selected", and ARIA "pressed". */
export const toggledProps = (on: boolean | undefined): AccessibilityProps & { 'aria-pressed'?: boolean } =>
  on === undefined ? {} : { accessibilityState: { selected: on }, 'aria-pressed': on };
