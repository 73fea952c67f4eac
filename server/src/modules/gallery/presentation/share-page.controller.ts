import { join } from 'node:path';
import { Controller, Get, Inject, Param } from '@nestjs/common';
import { formatFacts } from '@pressleaf/core';
import { galleryLink } from '@pressleaf/core/api';
import { Eta } from 'eta';
import { CONFIG, type Config } from '../../../shared/config';
import { ASSETS_DIR } from '../../../shared/files';
import { Open } from '../../../shared/http/access';
import { ReturnsFile } from '../../../shared/http/schemas';
import { GalleryService } from '../application/gallery.service';

const pages = new Eta({ views: join(ASSETS_DIR, 'pages'), cache: true, autoEscape: true });

@Controller('quilts')
export class SharePageController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly gallery: GalleryService,
  ) {}

  @Get(':id')
  @Open()
  @ReturnsFile('text/html')
  async page(@Param('id') id: string): Promise<string> {
    const quilt = await this.gallery.get(null, id);
    return pages.render('quilt', {
      quilt,
      facts: formatFacts(quilt).join(' · '),
      previewUrl: this.config.PUBLIC_URL + quilt.pictureUrl,
      appLink: galleryLink(quilt.id),
    });
  }
}
