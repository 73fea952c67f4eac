import type { Download } from '../../domain/services';
import { withPictures } from './pictures';

interface Changes {
  readonly since: string;
  readonly hasMore: boolean;
}

interface ChangeFeed<Reply, Item> {
  ask(since: string | undefined): Promise<Reply>;
  itemsOf(reply: Reply): readonly Item[];
  pictureOf(item: Item): Download | null;
  /** `isWhole` is false once a picture has failed. The cursor must then stay behind, so that the next check asks again. */
  store(ready: readonly Item[], reply: Reply, isWhole: boolean): Promise<void>;
}

/** Goes through the server's changes page by page, and stores the items whose pictures arrive. Gives the last reply. */
export async function catchUp<Reply extends Changes, Item>(
  since: string | undefined,
  feed: ChangeFeed<Reply, Item>,
): Promise<Reply> {
  let isWhole = true;
  for (let reply = await feed.ask(since); ; reply = await feed.ask(reply.since)) {
    const items = feed.itemsOf(reply);
    const ready = await withPictures(items, feed.pictureOf);
    isWhole &&= ready.length === items.length;
    await feed.store(ready, reply, isWhole);
    if (!reply.hasMore) return reply;
  }
}
