import { Platform } from 'react-native';
import Mailer from 'react-native-mail';
import Share, { Social } from 'react-native-share';
import { FILE_KINDS, type MailDraft, type MailService } from '../../domain/services';
import { fileUri, outgoingCopy } from './disk';

type Composed = ReturnType<MailService['compose']>;

/** Both libraries' word for a phone that cannot send mail. */
const NO_MAIL = 'not_available';
const GMAIL = 'com.google.android.gm';

async function composeOnIos({ subject, body, attachment }: MailDraft): Composed {
  const path = await outgoingCopy(attachment);
  const attachments = [{ path, name: attachment.shownName, mimeType: FILE_KINDS[attachment.kind].mimeType }];
  return new Promise((resolve, reject) => {
    Mailer.mail({ subject, body, attachments }, (failure, event) => {
      if (failure === NO_MAIL) resolve('unavailable');
      else if (failure) reject(new Error(`The mail was not sent: ${failure}`));
      else resolve(event === 'cancelled' ? 'cancelled' : 'done');
    });
  });
}

/** Android does not tell whether the draft was sent, so an opened composer counts as done. */
async function composeOnAndroid({ subject, body, attachment }: MailDraft): Composed {
  // react-native-share's e-mail target is Gmail and no other app.
  if (!(await Share.isPackageInstalled(GMAIL)).isInstalled) return 'unavailable';
  const url = fileUri(await outgoingCopy(attachment));
  const type = FILE_KINDS[attachment.kind].mimeType;
  try {
    await Share.shareSingle({ social: Social.Email, subject, message: body, url, type });
    return 'done';
  } catch (error) {
    if (error instanceof Error && error.message === NO_MAIL) return 'unavailable';
    throw error;
  }
}

export const mail: MailService = {
  compose: draft => (Platform.OS === 'ios' ? composeOnIos(draft) : composeOnAndroid(draft)),
};
