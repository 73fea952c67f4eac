import type { Outcome, OutgoingFile } from './files';

/** The system's share sheet. */
export interface ShareService {
  shareLink(link: { readonly title: string; readonly url: string }): Promise<Outcome>;
  shareFile(file: OutgoingFile): Promise<Outcome>;
}

export interface MailDraft {
  readonly subject: string;
  readonly body: string;
  readonly attachment: OutgoingFile;
}

export interface MailService {
  /** `unavailable` means that there is no mail account, and the caller falls back to the share sheet. */
  compose(draft: MailDraft): Promise<Outcome | 'unavailable'>;
}
