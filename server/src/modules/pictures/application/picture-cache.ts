import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { writeWhole } from '@pressleaf/library';
import { FairQueue } from '../../../shared/fair-queue';
import { SharedWork } from '../../../shared/shared-work';
import { PICTURE_WORKERS, PictureRenderer, type PictureJob, type QuiltToDraw } from './picture-renderer';

const QUILT_SIDE_PX = { thumbnail: 560, picture: 1400 };
export type PictureSize = keyof typeof QUILT_SIDE_PX;

/** Stands for an account where a picture is the publisher's own. */
export const PUBLISHER = 'publisher';

/**
 * Pictures are drawn when first asked for, so that starting up and publishing never wait for them. Their owners take
 * turns, so that one huge design holds up nobody else's picture.
 */
@Injectable()
export class PictureCache {
  private readonly drawing = new SharedWork<string>();
  private readonly turns = new FairQueue({ workers: PICTURE_WORKERS });

  constructor(private readonly renderer: PictureRenderer) {}

  async file(ownerId: string, path: string, loadJob: () => Promise<PictureJob>): Promise<string> {
    if (existsSync(path)) return path;
    return this.drawing.run(path, async () => {
      const picture = await this.turns.run(ownerId, async signal => this.renderer.picture(await loadJob(), signal));
      await writeWhole(path, picture);
      return path;
    });
  }

  quilt(ownerId: string, folder: string, size: PictureSize, loadQuilt: () => Promise<QuiltToDraw>): Promise<string> {
    const sidePx = QUILT_SIDE_PX[size];
    return this.file(ownerId, join(folder, `${size}.jpg`), async () => ({ ...(await loadQuilt()), sidePx }));
  }
}
