import { Delete, Get, Param, ParseIntPipe } from '@nestjs/common';
import { designDeletionSchema, designListSchema, designVersionSchema } from '@pressleaf/core/api';
import type { DesignBase, DesignList, DesignVersion } from '@pressleaf/core/api';
import { ApiError } from '../../../shared/errors';
import { UserId } from '../../../shared/http/access';
import { QueryOf, Returns } from '../../../shared/http/schemas';
import type { SyncedDocuments } from '../application/synced-documents';
import type { CheckedSave } from '../domain/checked-save';

/** The routes that designs and shelf items share. Each kind adds the two that carry its content. */
export abstract class DocumentRoutes {
  protected abstract readonly documents: SyncedDocuments;

  @Get()
  @Returns(designListSchema)
  async list(@UserId() userId: string): Promise<DesignList> {
    return { items: await this.documents.list(userId) };
  }

  @Get(':id/versions/:version')
  @Returns(designVersionSchema)
  savedVersion(
    @UserId() userId: string,
    @Param('id') id: string,
    @Param('version', ParseIntPipe) version: number,
  ): Promise<DesignVersion> {
    return this.documents.savedVersion(userId, id, version);
  }

  @Delete(':id')
  @Returns(designVersionSchema)
  remove(
    @UserId() userId: string,
    @Param('id') id: string,
    @QueryOf(designDeletionSchema) base: DesignBase,
  ): Promise<DesignVersion> {
    return this.documents.remove(userId, id, base);
  }

  protected store(userId: string, id: string, save: CheckedSave): Promise<DesignVersion> {
    const { noun } = this.documents.tables;
    if (save.id !== id) throw new ApiError('invalid_input', `The address names another ${noun}.`, `${noun}.id`);
    return this.documents.save(userId, save);
  }
}
