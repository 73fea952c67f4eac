import { Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { listedQuilterSchema, pageOf, pageQuerySchema } from '@pressleaf/core/api';
import type { ListedQuilter, Page, PageQuery } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { QueryOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { BlocksService } from '../application/blocks.service';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Returns(pageOf(listedQuilterSchema))
  list(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<ListedQuilter>> {
    return this.blocks.list(userId, query);
  }

  @Put(':id')
  @HourlyLimit('blocks')
  @ReturnsNothing()
  block(@UserId() userId: string, @Param('id') otherId: string): Promise<void> {
    return this.blocks.block(userId, otherId);
  }

  @Delete(':id')
  @ReturnsNothing()
  unblock(@UserId() userId: string, @Param('id') otherId: string): Promise<void> {
    return this.blocks.unblock(userId, otherId);
  }
}
