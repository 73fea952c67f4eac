import { Controller, Get, HttpStatus, Inject, Param, Res } from '@nestjs/common';
import { formatFacts } from '@pressleaf/core';
import { galleryLink } from '@pressleaf/core/api';
import type { Response } from 'express';
import { CONFIG, type Config } from '../../../shared/config';
import { Database } from '../../../shared/database/database';
import { Open } from '../../../shared/http/access';
import { renderMessage, renderPage } from '../../../shared/http/replies';
import { ReturnsFile } from '../../../shared/http/schemas';
import { GalleryService } from '../application/gallery.service';

@Controller('quilts')
export class SharePageController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly gallery: GalleryService,
  ) {}

  @Get(':id')
  @Open()
  @ReturnsFile('text/html')
  async page(@Param('id') id: string, @Res({ passthrough: true }) response: Response): Promise<string> {
    const quilt = await this.database.read(tx => this.gallery.find(tx, null, id));
    if (!quilt) {
      response.status(HttpStatus.NOT_FOUND);
      return renderMessage(
        'This quilt is not in the Gallery',
        'It may have been removed, or the link may be incomplete.',
      );
    }
    return renderPage('quilt', {
      quilt,
      facts: formatFacts(quilt).join(' · '),
      previewUrl: this.config.PUBLIC_URL + quilt.pictureUrl,
      appLink: galleryLink(quilt.id),
    });
  }
}
