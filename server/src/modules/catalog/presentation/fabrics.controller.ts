import { Controller, Get, Param, Res } from '@nestjs/common';
import { fabricSchema, type Fabric } from '@pressleaf/core';
import { catalogQuerySchema, fabricChangesSchema, type CatalogQuery, type FabricChanges } from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open } from '../../../shared/http/access';
import { sendFile } from '../../../shared/http/replies';
import { QueryOf, Returns, ReturnsFile } from '../../../shared/http/schemas';
import { FabricsService } from '../application/fabrics.service';

@Controller('fabrics')
@Open()
export class FabricsController {
  constructor(private readonly fabrics: FabricsService) {}

  @Get()
  @Returns(fabricChangesSchema)
  changes(@QueryOf(catalogQuerySchema) query: CatalogQuery): Promise<FabricChanges> {
    return this.fabrics.changes(query);
  }

  @Get(':id')
  @Returns(fabricSchema)
  get(@Param('id') id: string): Promise<Fabric> {
    return this.fabrics.get(id);
  }

  @Get(':id/swatch')
  @ReturnsFile('image/jpeg')
  async swatch(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.fabrics.swatchFile(id), 'public');
  }
}
