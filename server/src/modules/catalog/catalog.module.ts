import { Module } from '@nestjs/common';
import { Artwork } from './application/artwork';
import { CatalogFiles } from './application/catalog-files';
import { FabricsService } from './application/fabrics.service';
import { MotifsService } from './application/motifs.service';
import { PacksService } from './application/packs.service';
import { ShippedPacks } from './application/shipped-packs';
import { FabricsController } from './presentation/fabrics.controller';
import { MotifsController } from './presentation/motifs.controller';

@Module({
  controllers: [MotifsController, FabricsController],
  providers: [Artwork, CatalogFiles, FabricsService, MotifsService, PacksService, ShippedPacks],
  exports: [Artwork],
})
export class CatalogModule {}
