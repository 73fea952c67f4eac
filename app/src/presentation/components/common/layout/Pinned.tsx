import { createContext, type ReactElement, type ReactNode } from 'react';

export const PinnedContext = createContext(false);

/** Marks what never scrolls away, such as a footer. Large text grows less inside it, so that the rest keeps room. */
export default function Pinned({ children }: { readonly children: ReactNode }): ReactElement {
  return <PinnedContext value>{children}</PinnedContext>;
}
