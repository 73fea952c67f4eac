import { Controller, Get, Module, Param, Put, Req, StreamableFile } from '@nestjs/common';
import { pictureListSchema, pictureUploadSchema, type PictureList, type PictureUpload } from '@pressleaf/core/api';
import { Open, UserId, type CallerRequest } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyOf, Returns, ReturnsFile, ReturnsNothing } from '../../shared/http/schemas';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { FabricPicturesService } from './application/fabric-pictures.service';

@Controller('pictures')
class FabricPicturesController {
  constructor(private readonly pictures: FabricPicturesService) {}

  @Get()
  @Returns(pictureListSchema)
  async list(@UserId() userId: string): Promise<PictureList> {
    return { items: await this.pictures.idsOf(userId) };
  }

  @Get(':id')
  @Open()
  @ReturnsFile('image/jpeg')
  async get(@Req() { caller }: CallerRequest, @Param('id') id: string): Promise<StreamableFile> {
    return new StreamableFile(await this.pictures.read(caller, id), { type: 'image/jpeg' });
  }

  @Put(':id')
  @HourlyLimit('pictures')
  @ReturnsNothing()
  store(
    @UserId() userId: string,
    @Param('id') id: string,
    @BodyOf(pictureUploadSchema) { jpeg }: PictureUpload,
  ): Promise<void> {
    return this.pictures.store(userId, id, Buffer.from(jpeg, 'base64'));
  }
}

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [FabricPicturesController],
  providers: [FabricPicturesService],
})
export class FabricPicturesModule {}
