import { REPORT_REASONS, type ReportReason } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { reloadGallery, reportQuilt } from '../../../data/api/gallery';
import { showToast } from '../../store/toastStore';
import { galleryStrings } from '../../strings/gallery';
import Button from '../common/buttons/Button';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';
import FailureNotice from '../common/status/FailureNotice';

interface Props {
  readonly galleryId: string;
  readonly onClose: () => void;
}

export default function ReportQuiltSheet({ galleryId, onClose }: Props): ReactElement {
  const words = galleryStrings.report;
  const [chosen, setChosen] = useState<ReportReason>();
  const sending = useMutation({
    mutationFn: (reason: ReportReason) => reportQuilt(galleryId, { reason }),
    onSuccess: () => {
      onClose();
      showToast(words.thanks, 'success');
      return reloadGallery();
    },
  });
  const send = (): void => chosen && sending.mutate(chosen);
  return (
    <Sheet
      title={words.quilt}
      subtitle={words.hint}
      onClose={onClose}
      footer={<Button label={words.send} disabled={!chosen} busy={sending.isPending} onPress={send} />}
    >
      <Card rows>
        {REPORT_REASONS.map(reason => (
          <ListRow
            key={reason}
            title={words.reasons[reason]}
            selected={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </Card>
      <FailureNotice inForm error={sending.error} onRetry={send} />
    </Sheet>
  );
}
