import type { NewFeedback } from '@pressleaf/core/api';
import { api, noReply } from './client';

export const sendFeedback = (feedback: NewFeedback): Promise<void> => api.post('/feedback', noReply, feedback);
