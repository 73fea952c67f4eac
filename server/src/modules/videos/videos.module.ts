import { Controller, Get, Module, Param, Res } from '@nestjs/common';
import { videoListSchema, type VideoList } from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open } from '../../shared/http/access';
import { sendFile } from '../../shared/http/replies';
import { Returns, ReturnsFile } from '../../shared/http/schemas';
import { VideosService } from './application/videos.service';

@Controller('videos')
@Open()
class VideosController {
  constructor(private readonly videos: VideosService) {}

  @Get()
  @Returns(videoListSchema)
  list(): Promise<VideoList> {
    return this.videos.list();
  }

  @Get(':id/stream')
  @ReturnsFile('video/mp4')
  async stream(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, (await this.videos.get(id)).file, 'public');
  }

  @Get(':id/poster')
  @ReturnsFile('image/jpeg')
  async poster(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, (await this.videos.get(id)).poster, 'public');
  }
}

@Module({ controllers: [VideosController], providers: [VideosService] })
export class VideosModule {}
