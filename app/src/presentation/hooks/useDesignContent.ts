import type { Design } from '@pressleaf/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { designStore } from '../../data/designs';
import { useSource } from './useSource';

/** A design on this device, read again at each new revision. */
export const useDesignContent = (id: string, revision: number | undefined): UseQueryResult<Design> =>
  useSource({ queryKey: ['design', id, revision], queryFn: () => designStore().read(id) }, { gcTime: 0 });
