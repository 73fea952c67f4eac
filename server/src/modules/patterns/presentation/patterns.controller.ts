import { Controller, Delete, Get, Ip, Param, Post, Res } from '@nestjs/common';
import {
  extraFilesSchema,
  extraRequestSchema,
  pageOf,
  pageQuerySchema,
  patternQuoteQuerySchema,
  patternQuoteSchema,
  patternRequestSchema,
  patternSchema,
  patternSummaryQuerySchema,
  patternSummarySchema,
  type ExtraFiles,
  type ExtraRequest,
  type Page,
  type PageQuery,
  type Pattern,
  type PatternQuote,
  type PatternQuoteQuery,
  type PatternRequest,
  type PatternSummary,
  type PatternSummaryQuery,
} from '@pressleaf/core/api';
import type { Response } from 'express';
import { Open, UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { sendFile } from '../../../shared/http/replies';
import { BodyOf, QueryOf, Returns, ReturnsFile, ReturnsNothing } from '../../../shared/http/schemas';
import { PatternExtras } from '../application/pattern-extras';
import { PatternFiles } from '../application/pattern-files';
import { PatternRequestsService } from '../application/pattern-requests.service';
import { PatternSummaries } from '../application/pattern-summaries';
import { PatternsService } from '../application/patterns.service';

@Controller('patterns')
export class PatternsController {
  constructor(
    private readonly patterns: PatternsService,
    private readonly requests: PatternRequestsService,
    private readonly summaries: PatternSummaries,
    private readonly extras: PatternExtras,
    private readonly files: PatternFiles,
  ) {}

  @Get('quote')
  @Returns(patternQuoteSchema)
  quote(@UserId() userId: string, @QueryOf(patternQuoteQuerySchema) query: PatternQuoteQuery): Promise<PatternQuote> {
    return this.requests.quote(userId, query);
  }

  @Get('summary')
  @Open()
  @Returns(patternSummarySchema)
  summary(
    @UserId() userId: string | null,
    @Ip() address: string,
    @QueryOf(patternSummaryQuerySchema) query: PatternSummaryQuery,
  ): Promise<PatternSummary> {
    return this.summaries.of(userId, address, query);
  }

  @Post()
  @HourlyLimit('patterns')
  @Returns(patternSchema, 201)
  async request(@UserId() userId: string, @BodyOf(patternRequestSchema) request: PatternRequest): Promise<Pattern> {
    return this.patterns.get(userId, await this.requests.request(userId, request));
  }

  @Get()
  @Returns(pageOf(patternSchema))
  list(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<Pattern>> {
    return this.patterns.list(userId, query);
  }

  @Get(':id')
  @Returns(patternSchema)
  get(@UserId() userId: string, @Param('id') id: string): Promise<Pattern> {
    return this.patterns.get(userId, id);
  }

  @Delete(':id')
  @ReturnsNothing()
  removeFailed(@UserId() userId: string, @Param('id') id: string): Promise<void> {
    return this.patterns.removeFailed(userId, id);
  }

  @Get(':id/pdf')
  @ReturnsFile('application/pdf')
  async pdf(@UserId() userId: string, @Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, this.files.path(await this.patterns.getReady(userId, id), 'pdf'), 'private');
  }

  @Get(':id/cut-files')
  @ReturnsFile('application/zip')
  async cutFiles(@UserId() userId: string, @Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, this.files.path(await this.patterns.getReady(userId, id), 'cutFiles'), 'private');
  }

  @Post(':id/extras')
  @HourlyLimit('patternExtras')
  @Returns(extraFilesSchema)
  extra(
    @UserId() userId: string,
    @Param('id') id: string,
    @BodyOf(extraRequestSchema) { extra }: ExtraRequest,
  ): Promise<ExtraFiles> {
    return this.extras.request(userId, id, extra);
  }

  @Get(':id/extras/:file')
  @ReturnsFile('application/*')
  async extraFile(
    @UserId() userId: string,
    @Param('id') id: string,
    @Param('file') file: string,
    @Res() response: Response,
  ): Promise<void> {
    sendFile(response, await this.files.extraPath(await this.patterns.getReady(userId, id), file), 'private');
  }

  @Get(':id/thumbnail')
  @ReturnsFile('image/jpeg')
  async thumbnail(@UserId() userId: string, @Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.files.picture(await this.patterns.getReady(userId, id), 'thumbnail'), 'private');
  }
}
