import { Controller, Get, Header, Param, Res } from '@nestjs/common';
import {
  catalogQuerySchema,
  motifChangesSchema,
  publishedMotifSchema,
  type CatalogQuery,
  type MotifChanges,
  type PublishedMotif,
} from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open } from '../../../shared/http/access';
import { sendFile } from '../../../shared/http/replies';
import { QueryOf, Returns, ReturnsFile } from '../../../shared/http/schemas';
import { MotifsService } from '../application/motifs.service';

@Controller('motifs')
@Open()
export class MotifsController {
  constructor(private readonly motifs: MotifsService) {}

  @Get()
  @Returns(motifChangesSchema)
  changes(@QueryOf(catalogQuerySchema) query: CatalogQuery): Promise<MotifChanges> {
    return this.motifs.changes(query);
  }

  @Get(':id')
  @Returns(publishedMotifSchema)
  get(@Param('id') id: string): Promise<PublishedMotif> {
    return this.motifs.get(id);
  }

  @Get(':id/thumbnail')
  @ReturnsFile('image/webp')
  async thumbnail(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.motifs.thumbnailFile(id), 'public');
  }

  @Get(':id/svg')
  @Header('Content-Type', 'image/svg+xml')
  @ReturnsFile('image/svg+xml')
  svg(@Param('id') id: string): Promise<string> {
    return this.motifs.svg(id);
  }
}
