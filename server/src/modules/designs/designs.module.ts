import { Module } from '@nestjs/common';
import { DesignsService } from './application/designs.service';
import { DesignsController } from './presentation/designs.controller';

@Module({ controllers: [DesignsController], providers: [DesignsService], exports: [DesignsService] })
export class DesignsModule {}
