import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { services } from '../../../../domain/services';
import { toScreen } from '../../../../domain/editor/canvas/camera';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';

/** The image is laid out at this width and then scaled, so that zooming never has it decoded again. */
const LAID_OUT_WIDTH = 512;

/** The photo that is being traced, if it lies at this depth. */
export default function TraceLayer({
  editor,
  lies,
}: EditorProps & { readonly lies: 'under' | 'over' }): ReactElement | null {
  const photo = useEditor(editor.trace, state => state.photo);
  const camera = useEditor(editor.view, state => state.painted.camera);
  if (photo?.lies !== lies) return null;
  const { x, y } = toScreen(camera, photo.center);
  const [width, height] = [LAID_OUT_WIDTH, (LAID_OUT_WIDTH * photo.heightIn) / photo.widthIn];
  const transform = [{ rotate: `${photo.angleDeg}deg` }, { scale: (photo.widthIn * camera.scale) / width }];
  return (
    <Image
      testID="trace-photo"
      source={services().files.uri(photo.file)}
      cachePolicy="memory"
      allowDownscaling={false}
      contentFit="fill"
      style={{
        position: 'absolute',
        left: x - width / 2,
        top: y - height / 2,
        width,
        height,
        opacity: photo.opacity,
        transform,
      }}
    />
  );
}
