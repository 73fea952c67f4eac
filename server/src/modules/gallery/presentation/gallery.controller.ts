import { Controller, Delete, Get, Param, Put, Res } from '@nestjs/common';
import { designSchema, type Design } from '@pressleaf/core';
import { favoriteStateSchema, galleryItemSchema, galleryQuerySchema, pageOf } from '@pressleaf/core/api';
import type { FavoriteState, GalleryItem, GalleryQuery, Page } from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open, UserId } from '../../../shared/http/access';
import { QueryOf, Returns, ReturnsFile } from '../../../shared/http/schemas';
import { sendFile } from '../../../shared/http/caching';
import { FavoritesService } from '../application/favorites.service';
import { GalleryService } from '../application/gallery.service';

@Controller('gallery')
export class GalleryController {
  constructor(
    private readonly gallery: GalleryService,
    private readonly favorites: FavoritesService,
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
  design(@Param('id') id: string): Promise<Design> {
    return this.gallery.design(id);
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

  @Put(':id/favorite')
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
