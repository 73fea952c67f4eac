import { newId } from './newId';

export interface RetryId {
  /** The same content gets the same id, so that the server takes a retry once. */
  stamp<Content extends object>(content: Content): Content & { id: string };
  forget(): void;
}

export function createRetryId(): RetryId {
  let last: { readonly content: string; readonly id: string } | undefined;
  return {
    stamp(content) {
      const text = JSON.stringify(content);
      if (last?.content !== text) last = { content: text, id: newId() };
      return { ...content, id: last.id };
    },
    forget() {
      last = undefined;
    },
  };
}
