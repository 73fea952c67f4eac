import type { Design } from '@pressleaf/core';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { sharePicture } from '../../../../data/designs/sharePicture';
import { reportError } from '../../../../domain/services';
import type { EditorProps } from '../../../hooks/useEditor';
import { showToast } from '../../../store/toastStore';
import { editorStrings } from '../../../strings/editor';
import IconButton from '../../common/buttons/IconButton';
import QuiltCapture from '../../quilt/QuiltCapture';

const PICTURE_PX = 1600;

async function share(design: Design, png: Promise<string>): Promise<void> {
  try {
    await sharePicture(design, await png);
  } catch (error) {
    reportError(error);
    showToast(editorStrings.shareFailed, 'error');
  }
}

export default function SharePictureButton({ editor }: EditorProps): ReactElement {
  const [captured, setCaptured] = useState<Design | null>(null);
  return (
    <>
      <IconButton
        icon={Share}
        label={editorStrings.share}
        disabled={captured !== null}
        onPress={() => setCaptured(editor.state.design)}
      />
      {captured && (
        <QuiltCapture
          design={captured}
          longSidePx={PICTURE_PX}
          onCapture={png => void share(captured, png).then(() => setCaptured(null))}
        />
      )}
    </>
  );
}
