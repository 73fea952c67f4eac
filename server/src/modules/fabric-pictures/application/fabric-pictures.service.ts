import { Injectable } from '@nestjs/common';
import { LIMITS } from '@pressleaf/core';
import { Database } from '../../../shared/database/database';
import { ApiError, found } from '../../../shared/errors';
import type { Caller } from '../../../shared/http/access';
import { digest } from '../../../shared/text';
import { Clock, DAY_MS } from '../../../shared/time';
import { countedBytes, StorageQuota } from '../../quota/storage-quota';
import { UsersService } from '../../users/application/users.service';
import { eraseAbandonedPictures } from '../domain/picture-uses';
import { FabricPictureRow } from '../domain/picture.entities';
import { publicPicture, submittedPicture } from '../domain/snapshot-pictures';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const NOT_A_JPEG = 'The fabric picture is damaged, or is not a JPEG.';

/** Why these bytes cannot be kept as a fabric's picture, if there is a reason. */
async function problemWith(jpeg: Buffer): Promise<string | undefined> {
  // The first bytes decide which of its decoders sharp runs.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return NOT_A_JPEG;
  // Loaded on first use, so that the server starts without it.
  const { default: sharp } = await import('sharp');
  try {
    const { width, height, exif, xmp, iptc } = await sharp(jpeg).metadata();
    if (width !== height || width > LIMITS.fabricPicturePx) {
      return `A fabric picture is a square of at most ${LIMITS.fabricPicturePx} pixels.`;
    }
    if (exif || xmp || iptc) return 'A fabric picture must hold no location or camera data.';
    await sharp(jpeg).raw().toBuffer();
    return undefined;
  } catch {
    return NOT_A_JPEG;
  }
}

@Injectable()
export class FabricPicturesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly quota: StorageQuota,
    private readonly users: UsersService,
  ) {}

  async idsOf(ownerId: string): Promise<string[]> {
    const select = { ownerId: true, pictureId: true };
    const rows = await this.database.read(tx => tx.find(FabricPictureRow, { select, where: { ownerId } }));
    return rows.map(row => row.pictureId);
  }

  /** The answer never depends on whether another account has the same picture. */
  async store(ownerId: string, pictureId: string, jpeg: Buffer): Promise<void> {
    if (jpeg.length > LIMITS.fabricPictureBytes) {
      throw new ApiError('too_large', `A fabric picture is at most ${LIMITS.fabricPictureBytes / 1000} kB.`);
    }
    const problem = digest(jpeg) === pictureId ? await problemWith(jpeg) : 'The address names another picture.';
    if (problem) throw new ApiError('invalid_input', problem, 'jpeg');
    await this.database.write(async tx => {
      if (await tx.existsBy(FabricPictureRow, { ownerId, pictureId })) return;
      const createdAt = this.clock.now();
      await this.users.requireLive(tx, ownerId);
      await eraseAbandonedPictures(tx, ownerId, createdAt - DAY_MS);
      await this.quota.requireRoom(tx, ownerId, countedBytes(jpeg.length));
      await tx.insert(FabricPictureRow, { ownerId, pictureId, createdAt, jpeg });
    });
  }

  /** A picture that the caller may not see is refused just as an unknown one is. */
  read(caller: Caller | undefined, pictureId: string): Promise<Buffer> {
    return this.database.read(async tx => {
      const own = caller && (await tx.findOneBy(FabricPictureRow, { ownerId: caller.userId, pictureId }));
      const findShared = caller?.role === 'moderator' ? submittedPicture : publicPicture;
      return found(own?.jpeg ?? (await findShared(tx, pictureId)), 'picture');
    });
  }
}
