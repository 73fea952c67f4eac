import Share, { type ShareOptions } from 'react-native-share';
import { FILE_KINDS, type Outcome, type ShareService } from '../../domain/services';
import { fileUri, outgoingCopy } from './disk';

async function openSheet(options: ShareOptions): Promise<Outcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'done' : 'cancelled';
}

export const share: ShareService = {
  shareLink: ({ title, url }) => openSheet({ title, subject: title, url }),
  shareFile: async file => openSheet({ url: fileUri(await outgoingCopy(file)), type: FILE_KINDS[file.kind].mimeType }),
};
