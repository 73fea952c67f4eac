import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lowerShield, useTapShieldStore } from '../../../store/tapShieldStore';

const DOUBLE_TAP_MS = 500;
/** How far the second tap can stray from the first. */
const REACH = 32;

/**
 * Covers the spot of a tap for a moment. The second half of a double tap would otherwise land on whatever has taken
 * the button's place, and could buy, approve or delete something unseen.
 */
export default function TapShield(): ReactElement {
  const spot = useTapShieldStore(state => state.spot);
  const stage = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  const findOrigin = (): void => stage.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }));
  return (
    <View ref={stage} aria-hidden collapsable={false} onLayout={findOrigin} style={styles.stage}>
      {spot && (
        <View
          collapsable={false}
          style={[styles.shield, { left: spot.x - origin.x - REACH, top: spot.y - origin.y - REACH }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
