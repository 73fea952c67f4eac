import type { Design } from '@pressleaf/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { reportIfUnexpected } from '../../../data/api/errors';
import { ensureArtwork, isDrawnIncomplete } from '../../../data/catalog';
import { designStore, type DesignSummary } from '../../../data/designs';
import QuiltCapture from '../quilt/QuiltCapture';

const THUMBNAIL_PX = 480;

const jobOf = ({ id, revision }: DesignSummary): string => `${id} ${revision}`;

interface JobProps {
  readonly id: string;
  readonly revision: number;
  readonly onDone: () => void;
}

function ThumbnailJob({ id, revision, onDone }: JobProps): ReactElement | null {
  const [design, setDesign] = useState<Design | null>(null);
  const giveUp = (error: unknown): void => {
    reportIfUnexpected(error);
    onDone();
  };
  const onUnread = useEffectEvent(giveUp);
  useEffect(() => {
    const load = async (): Promise<void> => {
      const read = await designStore().read(id);
      await ensureArtwork(read);
      setDesign(read);
    };
    load().catch((error: unknown) => onUnread(error));
  }, [id]);
  if (!design) return null;

  const keep = async (png: Promise<string>, hasAllPrints: boolean): Promise<void> => {
    // A picture with placeholders or missing prints is shown, but counts as out of date.
    await designStore().keepThumbnail(id, hasAllPrints && !isDrawnIncomplete(design) ? revision : 0, await png);
  };
  return (
    <QuiltCapture
      design={design}
      longSidePx={THUMBNAIL_PX}
      onCapture={(png, hasAllPrints) => void keep(png, hasAllPrints).then(onDone, giveUp)}
    />
  );
}

/** While mounted, pictures the designs whose thumbnails are out of date, one at a time. */
export default function ThumbnailMaker({
  summaries,
}: {
  readonly summaries: readonly DesignSummary[];
}): ReactElement | null {
  const [tried, setTried] = useState<ReadonlySet<string>>(new Set());
  const next = summaries.find(summary => summary.thumbnailRevision !== summary.revision && !tried.has(jobOf(summary)));
  if (!next) return null;
  const job = jobOf(next);
  return (
    <ThumbnailJob
      key={job}
      id={next.id}
      revision={next.revision}
      onDone={() => setTried(old => new Set(old).add(job))}
    />
  );
}
