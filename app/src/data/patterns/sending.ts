import { matOfExtra, type ExtraFileKind, type Pattern, type PatternExtra } from '@pressleaf/core/api';
import { outgoingFile, services, type MailDraft, type Outcome, type OutgoingFile } from '../../domain/services';
import { extraPath } from './extras';
import type { ShelvedPattern } from './shelf';

const pdfOf = (pattern: ShelvedPattern): OutgoingFile =>
  outgoingFile(pattern.localPath, 'pdf', pattern.name, 'pattern');

/** With no mail account, the share sheet takes over. */
export async function mailPattern(pattern: ShelvedPattern, words: Omit<MailDraft, 'attachment'>): Promise<Outcome> {
  const attachment = pdfOf(pattern);
  const outcome = await services().mail.compose({ ...words, attachment });
  return outcome === 'unavailable' ? services().share.shareFile(attachment) : outcome;
}

export const savePattern = (pattern: ShelvedPattern): Promise<Outcome> => services().files.saveToFiles(pdfOf(pattern));

export const exportCutFiles = (pattern: ShelvedPattern): Promise<Outcome> =>
  services().share.shareFile(outgoingFile(pattern.cutFilesPath, 'zip', pattern.name, 'cut files'));

export function shareExtra({ id, name }: Pattern, extra: PatternExtra, kind: ExtraFileKind): Promise<Outcome> {
  const mat = matOfExtra(extra);
  const suffix = mat ? `${mat} mat ${kind === 'pdf' ? 'key' : 'files'}` : 'for a copy shop';
  return services().share.shareFile(outgoingFile(extraPath(id, extra, kind), kind, name, suffix));
}
