import { Module } from '@nestjs/common';
import { VideosService } from './application/videos.service';
import { VideosController } from './presentation/videos.controller';

@Module({ controllers: [VideosController], providers: [VideosService] })
export class VideosModule {}
