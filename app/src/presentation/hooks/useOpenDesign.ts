import { useEffect, useState } from 'react';
import { currentCatalog, ensureArtwork } from '../../data/catalog';
import { designStore, UnreadableDesignError } from '../../data/designs';
import { reportError } from '../../domain/services';
import { Editor } from '../store/editorStore';
import { useCatalog } from './useCatalog';

type OpenDesign =
  | { readonly status: 'opening' | 'unreadable' }
  | { readonly status: 'open'; readonly editor: Editor; readonly recovered: boolean };

/** Opens a design in an editor that follows changes made elsewhere, and stores its edits at once on leaving. */
export function useOpenDesign(designId: string): OpenDesign {
  const [opened, setOpened] = useState<OpenDesign>({ status: 'opening' });

  useEffect(() => {
    const designs = designStore();
    let editor: Editor | undefined;
    let left = false;
    const stopFollowing = designs.onContent((id, content) => {
      if (id !== designId || !content || content.design === editor?.state.design) return;
      editor?.follow(content);
      void ensureArtwork(content.design);
    });
    designs.open(designId).then(
      content => {
        if (left) return;
        editor = new Editor(content, currentCatalog(), designs);
        setOpened({ status: 'open', editor, recovered: content.recovered });
        void ensureArtwork(content.design);
      },
      (error: unknown) => {
        if (!(error instanceof UnreadableDesignError)) reportError(error);
        setOpened({ status: 'unreadable' });
      },
    );
    return () => {
      left = true;
      stopFollowing();
      void designs.flush();
    };
  }, [designId]);

  const catalog = useCatalog();
  useEffect(() => {
    if (opened.status === 'open') opened.editor.setLibrary(catalog);
  }, [opened, catalog]);
  return opened;
}
