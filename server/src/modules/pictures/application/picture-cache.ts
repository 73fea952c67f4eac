import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { writeWhole } from '@pressleaf/library';
import { SharedWork } from '../../../shared/shared-work';
import { PictureRenderer, type PictureJob, type QuiltToDraw } from './picture-renderer';

const QUILT_SIDE_PX = { thumbnail: 560, picture: 1400 };
export type PictureSize = keyof typeof QUILT_SIDE_PX;

/** Pictures are drawn when first asked for, so that starting up and publishing never wait for them. */
@Injectable()
export class PictureCache {
  private readonly drawing = new SharedWork<string>();

  constructor(private readonly renderer: PictureRenderer) {}

  async file(path: string, loadJob: () => Promise<PictureJob>): Promise<string> {
    if (existsSync(path)) return path;
    return this.drawing.run(path, async () => {
      await writeWhole(path, await this.renderer.picture(await loadJob()));
      return path;
    });
  }

  quilt(folder: string, size: PictureSize, loadQuilt: () => Promise<QuiltToDraw>): Promise<string> {
    const sidePx = QUILT_SIDE_PX[size];
    return this.file(join(folder, `${size}.jpg`), async () => ({ ...(await loadQuilt()), sidePx }));
  }
}
