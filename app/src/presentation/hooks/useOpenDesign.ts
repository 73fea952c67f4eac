import { useEffect, useState } from 'react';
import { reportIfUnexpected } from '../../data/api/errors';
import { currentCatalog, ensureArtwork } from '../../data/catalog';
import { designStore } from '../../data/designs';
import { saveTracePhoto } from '../../data/designs/tracePhotos';
import { newId } from '../../data/newId';
import { ownArtwork } from '../../data/shelves';
import { readLightWall, storeLightWall } from '../../data/wall';
import { Editor } from '../../domain/editor/Editor';
import { showToast } from '../store/toastStore';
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
    async function open(): Promise<void> {
      try {
        const [content, lightWall] = await Promise.all([designs.open(designId), readLightWall()]);
        if (left) return;
        editor = new Editor(content, currentCatalog(), {
          newId,
          notify: showToast,
          save: (design, history) => designs.save(design, history),
        });
        editor.trace.set({ photo: designs.summary(designId)?.tracePhoto });
        editor.trace.store.subscribe(({ photo }) => saveTracePhoto(designs, designId, photo).catch(reportIfUnexpected));
        editor.options.set({ lightWall });
        editor.options.store.subscribe((now, before) => {
          if (now.lightWall !== before.lightWall) storeLightWall(now.lightWall);
        });
        setOpened({ status: 'open', editor, recovered: content.recovered });
        void ensureArtwork(content.design);
      } catch (error) {
        reportIfUnexpected(error);
        setOpened({ status: 'unreadable' });
      }
    }
    let opening = open();
    const stopFollowing = designs.onContent((id, content) => {
      // Undo can bring back a fabric that is no longer on the shelf.
      if (content) ownArtwork().learn(content.design.ownFabrics);
      if (id !== designId || !content || content.design === editor?.state.design) return;
      if (editor) editor.follow(content);
      // Sync has brought a sound copy of a design that may not have opened.
      else opening = opening.then(() => (editor || left ? undefined : open()));
      void ensureArtwork(content.design);
    });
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
