import { gemsQuote } from '../../data/patterns/making';
import { useSource } from './useSource';
import { useUser } from './useUser';

/** How many of the user's gems are set aside for patterns that are being made. */
export const useGemsHeld = (): number => useSource(gemsQuote, { enabled: useUser() !== null }).data?.gemsHeld ?? 0;
