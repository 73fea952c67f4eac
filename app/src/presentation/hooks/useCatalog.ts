import { useStore } from 'zustand';
import { catalogStore, type AppCatalog } from '../../data/catalog';

/** A new object each time that artwork arrives or changes, and only then. */
export const useCatalog = (): AppCatalog => useStore(catalogStore.state);
