import { Controller, Post } from '@nestjs/common';
import { importedMotifsSchema, motifImportSchema, type ImportedMotifs, type MotifImport } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyOf, Returns } from '../../../shared/http/schemas';
import { SvgImporter } from '../application/svg-importer';

@Controller('motif-imports')
export class MotifImportsController {
  constructor(private readonly importer: SvgImporter) {}

  @Post()
  @HourlyLimit('imports')
  @Returns(importedMotifsSchema)
  convert(@UserId() userId: string, @BodyOf(motifImportSchema) upload: MotifImport): Promise<ImportedMotifs> {
    return this.importer.convert(userId, upload);
  }
}
