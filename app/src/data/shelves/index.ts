import memoizeOne from 'memoize-one';
import { services } from '../../domain/services';
import { FabricPictures } from './FabricPictures';
import { OwnArtworkStore } from './OwnArtworkStore';
import { ShelfStore } from './ShelfStore';

export const shelfStore = memoizeOne((): ShelfStore => new ShelfStore(services().storage));

export const fabricPictures = memoizeOne(
  (): FabricPictures => new FabricPictures(services().storage, services().files),
);

export const ownArtwork = memoizeOne((): OwnArtworkStore => new OwnArtworkStore(shelfStore(), fabricPictures()));
