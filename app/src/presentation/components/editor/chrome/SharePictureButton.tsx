import type { Design } from '@pressleaf/core';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { outgoingFile, reportError, services } from '../../../../domain/services';
import type { EditorProps } from '../../../store/editorStore';
import { showToast } from '../../../store/toastStore';
import { editorStrings } from '../../../strings/editor';
import IconButton from '../../common/IconButton';
import QuiltCapture from '../../quilt/QuiltCapture';

const PICTURE_PX = 1600;
const PICTURE_FILE = 'shared/quilt.png';

async function sharePicture(png: Promise<string>, title: string): Promise<void> {
  const { files, share } = services();
  try {
    await files.writeBase64(PICTURE_FILE, await png);
    await share.shareFile(outgoingFile(PICTURE_FILE, 'png', title));
    await files.remove(PICTURE_FILE);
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
          onCapture={png => void sharePicture(png, captured.name).then(() => setCaptured(null))}
        />
      )}
    </>
  );
}
