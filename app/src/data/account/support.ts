import { contactSchema, storageUseSchema, type NewFeedback } from '@pressleaf/core/api';
import { api, noReply } from '../api/client';
import { reportIfUnexpected } from '../api/errors';
import { source } from '../api/source';
import { uploadNow } from '../sync';

export const publisherContact = source('/contact', contactSchema);

export const storageUse = source('/account/storage', storageUseSchema);

/**
 * A linked design is uploaded first, so that staff can look at it. If it is gone, in conflict or refused, the message
 * is sent all the same.
 */
export async function sendFeedback(feedback: NewFeedback): Promise<void> {
  if (feedback.designId) await uploadNow(feedback.designId).catch(reportIfUnexpected);
  await api.post('/feedback', noReply, feedback);
}
