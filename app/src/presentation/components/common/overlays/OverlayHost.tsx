import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '../../../store/overlayStore';
import TapShield from '../buttons/TapShield';

/** Stacks the open overlays on the app, and hides all but the top one from screen readers. */
export default function OverlayHost({ children }: { readonly children: ReactNode }): ReactElement {
  const layers = useOverlayStore(state => state.layers);
  return (
    <View style={styles.host}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.host}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View key={id} aria-hidden={index < layers.size - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
