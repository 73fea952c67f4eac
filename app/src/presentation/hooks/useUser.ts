import type { User } from '@pressleaf/core/api';
import { useStore } from 'zustand';
import { sessionState } from '../../data/session/sessionState';

/** Null for a guest. */
export const useUser = (): User | null => useStore(sessionState, state => state.session?.user ?? null);
