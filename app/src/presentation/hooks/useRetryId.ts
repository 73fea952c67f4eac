import { useState } from 'react';
import { createRetryId, type RetryId } from '../../data/retryId';

export const useRetryId = (): RetryId => useState(createRetryId)[0];
