import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { Design } from '@pressleaf/core';
import { writeWhole } from '@pressleaf/library';
import { SharedWork } from '../shared-work';
import { Renderer, type PictureJob } from './renderer';

const QUILT_SIDE_PX = { thumbnail: 560, picture: 1400 };
export type PictureSize = keyof typeof QUILT_SIDE_PX;

/** Pictures are drawn when first asked for, so that starting up and publishing never wait for them. */
@Injectable()
export class PictureCache {
  private readonly drawing = new SharedWork<string>();

  constructor(private readonly renderer: Renderer) {}

  async file(path: string, loadJob: () => Promise<PictureJob>): Promise<string> {
    if (existsSync(path)) return path;
    return this.drawing.run(path, async () => {
      await writeWhole(path, await this.renderer.picture(await loadJob()));
      return path;
    });
  }

  quilt(folder: string, size: PictureSize, loadDesign: () => Promise<Design>): Promise<string> {
    const sidePx = QUILT_SIDE_PX[size];
    return this.file(join(folder, `${size}.jpg`), async () => ({ design: await loadDesign(), sidePx }));
  }
}
