import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import type { OnImageLoad } from './PatchNode';
import { imageCountOf, type Prints } from './prints';

interface Props {
  readonly prints: Prints;
  readonly onLoad: () => void;
  readonly picture: (onImageLoad?: OnImageLoad) => ReactElement;
}

/**
 * Shows an Svg, and tells once when all its prints have loaded. On iOS each image node reports its own loading. On
 * Android one whose tile is cached already reports nothing, so ordinary images, which share that cache, stand in.
 */
export default function PrintsWatcher({ prints, onLoad, picture }: Props): ReactElement {
  const usesStandIns = Platform.OS === 'android';
  const expected = usesStandIns ? prints.paints.size : imageCountOf(prints);
  const [loaded] = useState(() => new Set<string>());
  const [allReported, setAllReported] = useState(false);
  const onImageLoad = useCallback<OnImageLoad>(
    name => {
      if (loaded.add(name).size >= expected) setAllReported(true);
    },
    [loaded, expected],
  );
  const complete = allReported || expected === 0;
  const report = useEffectEvent(onLoad);
  useEffect(() => {
    if (complete) report();
  }, [complete]);

  if (!usesStandIns) return picture(onImageLoad);
  return (
    <>
      {picture()}
      {[...prints.paints].map(([id, { tile }]) => (
        // Resizing would put the tile in the cache under another key than the Svg looks for.
        <Image key={id} source={tile} resizeMethod="scale" style={styles.standIn} onLoad={() => onImageLoad(id)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ standIn: { position: 'absolute', width: 1, height: 1 } });
