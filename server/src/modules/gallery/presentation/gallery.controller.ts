import { Controller, Delete, Get, Header, Param, Post, Put, Res } from '@nestjs/common';
import { designSchema } from '@pressleaf/core';
import {
  favoriteStateSchema,
  galleryItemSchema,
  galleryQuerySchema,
  pageOf,
  quiltReportSchema,
  type FavoriteState,
  type GalleryItem,
  type GalleryQuery,
  type Page,
  type QuiltReport,
} from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open, UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { sendFile } from '../../../shared/http/replies';
import { BodyOf, QueryOf, Returns, ReturnsFile, ReturnsNothing } from '../../../shared/http/schemas';
import { SaveChecker } from '../../designs/domain/checked-save';
import { FavoritesService } from '../application/favorites.service';
import { GalleryService } from '../application/gallery.service';
import { QuiltReportsService } from '../application/quilt-reports.service';

@Controller('gallery')
export class GalleryController {
  constructor(
    private readonly gallery: GalleryService,
    private readonly favorites: FavoritesService,
    private readonly reports: QuiltReportsService,
    private readonly checker: SaveChecker,
  ) {}

  @Get()
  @Open()
  @Returns(pageOf(galleryItemSchema))
  feed(@UserId() userId: string | null, @QueryOf(galleryQuerySchema) query: GalleryQuery): Promise<Page<GalleryItem>> {
    return this.gallery.feed(userId, query);
  }

  @Get(':id')
  @Open()
  @Returns(galleryItemSchema)
  get(@UserId() userId: string | null, @Param('id') id: string): Promise<GalleryItem> {
    return this.gallery.get(userId, id);
  }

  @Get(':id/design')
  @Open()
  @Returns(designSchema)
  @Header('Content-Type', 'application/json')
  async design(@Param('id') id: string): Promise<string> {
    return this.checker.reply({ document: await this.gallery.publicDocument(id) });
  }

  @Get(':id/thumbnail')
  @Open()
  @ReturnsFile('image/jpeg')
  async thumbnail(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.gallery.pictureFile(id, 'thumbnail'), 'public');
  }

  @Get(':id/picture')
  @Open()
  @ReturnsFile('image/jpeg')
  async picture(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.gallery.pictureFile(id, 'picture'), 'public');
  }

  @Post(':id/report')
  @HourlyLimit('reports')
  @ReturnsNothing()
  report(
    @UserId() userId: string,
    @Param('id') id: string,
    @BodyOf(quiltReportSchema) report: QuiltReport,
  ): Promise<void> {
    return this.reports.report(userId, id, report);
  }

  @Put(':id/favorite')
  @HourlyLimit('favorites')
  @Returns(favoriteStateSchema)
  favorite(@UserId() userId: string, @Param('id') id: string): Promise<FavoriteState> {
    return this.favorites.set(userId, id, true);
  }

  @Delete(':id/favorite')
  @Returns(favoriteStateSchema)
  unfavorite(@UserId() userId: string, @Param('id') id: string): Promise<FavoriteState> {
    return this.favorites.set(userId, id, false);
  }
}
