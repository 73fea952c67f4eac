// Written by `npm run library -- designs`. Metro bundles every file named here, but loads each on first use.
import type { Design } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';

export interface Starter extends QuiltFacts, Pick<Design, 'id' | 'name'> {
  design(): Design;
  thumbnail(): number;
}

export const starters: readonly Starter[] = [
  { "id":"48e3492d-4873-4578-85a2-820f20b58da3","name":"Heron Lake","widthIn":38,"heightIn":38,"pieceCount":165,"fabricCount":30, design: () => require('../designs/01-heron-lake.json'), thumbnail: () => require('./01-heron-lake.webp') },
  { "id":"bf58bcfa-2763-4729-896a-cab4afe0fddc","name":"Turtle Reef","widthIn":60,"heightIn":42,"pieceCount":349,"fabricCount":29, design: () => require('../designs/02-turtle-reef.json'), thumbnail: () => require('./02-turtle-reef.webp') },
  { "id":"63945a03-fce0-4640-8061-46ed8654a6d1","name":"Autumn Fox Wreath","widthIn":30,"heightIn":30,"pieceCount":238,"fabricCount":17, design: () => require('../designs/03-autumn-fox.json'), thumbnail: () => require('./03-autumn-fox.webp') },
  { "id":"fa7b93bd-0af9-4f76-8f05-bea6f4516d21","name":"Aurora Song","widthIn":33,"heightIn":39,"pieceCount":114,"fabricCount":18, design: () => require('../designs/04-aurora-song.json'), thumbnail: () => require('./04-aurora-song.webp') },
  { "id":"5033d4fa-3655-4de3-87ff-a857ad35c166","name":"Hummingbird Garden","widthIn":28,"heightIn":36,"pieceCount":163,"fabricCount":25, design: () => require('../designs/05-hummingbird-garden.json'), thumbnail: () => require('./05-hummingbird-garden.webp') },
  { "id":"d034ff96-150a-4206-8167-9945c1971be2","name":"The Keeper’s Light","widthIn":31,"heightIn":39,"pieceCount":122,"fabricCount":21, design: () => require('../designs/06-keepers-light.json'), thumbnail: () => require('./06-keepers-light.webp') },
  { "id":"df0d6881-49b2-4750-8ac3-926a2865162d","name":"Rise and Shine","widthIn":43,"heightIn":34,"pieceCount":151,"fabricCount":27, design: () => require('../designs/07-rise-and-shine.json'), thumbnail: () => require('./07-rise-and-shine.webp') },
  { "id":"50f9b7cc-4692-4014-868c-d4d14e76cd02","name":"Mesa Sundown","widthIn":41,"heightIn":35,"pieceCount":133,"fabricCount":23, design: () => require('../designs/08-mesa-sundown.json'), thumbnail: () => require('./08-mesa-sundown.webp') },
  { "id":"a6eb4bcf-dc70-45bc-89c5-e697e1e6d430","name":"The Quilter’s Helper","widthIn":30,"heightIn":26,"pieceCount":91,"fabricCount":22, design: () => require('../designs/09-quilters-helper.json'), thumbnail: () => require('./09-quilters-helper.webp') },
  { "id":"45ca24e5-db14-444d-8cb5-6c085d6b3d48","name":"Honu Lagoon","widthIn":38,"heightIn":38,"pieceCount":305,"fabricCount":16, design: () => require('../designs/10-honu-lagoon.json'), thumbnail: () => require('./10-honu-lagoon.webp') },
  { "id":"8f6b40ae-8475-4237-8789-63b3de63dd63","name":"Winter Welcome","widthIn":21,"heightIn":35,"pieceCount":109,"fabricCount":18, design: () => require('../designs/11-winter-welcome.json'), thumbnail: () => require('./11-winter-welcome.webp') },
  { "id":"e861170e-0a36-4687-8ca3-1c9bcddb0db8","name":"First Tulips","widthIn":12,"heightIn":12,"pieceCount":19,"fabricCount":8, design: () => require('../designs/12-first-tulips.json'), thumbnail: () => require('./12-first-tulips.webp') },
  { "id":"90ae39c1-2868-4c2f-891e-75201c2aa068","name":"Little Peanut","widthIn":19,"heightIn":19,"pieceCount":22,"fabricCount":12, design: () => require('../designs/13-little-peanut.json'), thumbnail: () => require('./13-little-peanut.webp') },
  { "id":"356efd71-8a32-4d0e-8139-0eb37494d772","name":"Whale Hello","widthIn":18,"heightIn":18,"pieceCount":20,"fabricCount":11, design: () => require('../designs/14-whale-hello.json'), thumbnail: () => require('./14-whale-hello.webp') },
  { "id":"6bc3d1b4-0838-41de-8dfd-1738041594b6","name":"Sweet Dreams","widthIn":18,"heightIn":20,"pieceCount":16,"fabricCount":9, design: () => require('../designs/15-sweet-dreams.json'), thumbnail: () => require('./15-sweet-dreams.webp') },
  { "id":"62bbb53e-8b43-4374-846f-29f10ff337e3","name":"Sue’s Garden","widthIn":18,"heightIn":18,"pieceCount":18,"fabricCount":11, design: () => require('../designs/16-sues-garden.json'), thumbnail: () => require('./16-sues-garden.webp') },
  { "id":"1d9bec37-b066-462d-875d-f20557d8fd32","name":"Tea for You","widthIn":17,"heightIn":17,"pieceCount":30,"fabricCount":9, design: () => require('../designs/17-tea-for-you.json'), thumbnail: () => require('./17-tea-for-you.webp') },
  { "id":"5ad157c4-5a7e-49e3-851c-8c9b5e6b55b4","name":"Dino Stroll","widthIn":20,"heightIn":18,"pieceCount":17,"fabricCount":12, design: () => require('../designs/18-dino-stroll.json'), thumbnail: () => require('./18-dino-stroll.webp') },
  { "id":"0787a7cd-2212-4278-8646-5c7c21e6f456","name":"Blast Off","widthIn":18,"heightIn":22,"pieceCount":33,"fabricCount":12, design: () => require('../designs/19-blast-off.json'), thumbnail: () => require('./19-blast-off.webp') },
  { "id":"ac649daf-8147-4ba0-87ea-b0ec8bb71f31","name":"Fox in the Pines","widthIn":20,"heightIn":18,"pieceCount":24,"fabricCount":12, design: () => require('../designs/20-fox-in-the-pines.json'), thumbnail: () => require('./20-fox-in-the-pines.webp') },
  { "id":"f5511dc8-aedb-42c2-8d88-d52cbf96846c","name":"Three Blooms","widthIn":18,"heightIn":20,"pieceCount":38,"fabricCount":12, design: () => require('../designs/21-three-blooms.json'), thumbnail: () => require('./21-three-blooms.webp') },
  { "id":"38337a1a-5ca6-485e-8b0e-d9fcd5586b77","name":"Good Dog","widthIn":17,"heightIn":20,"pieceCount":25,"fabricCount":9, design: () => require('../designs/22-good-dog.json'), thumbnail: () => require('./22-good-dog.webp') },
  { "id":"f0b01f65-51fd-40b0-8a72-2d9623075a2d","name":"Night Owl","widthIn":18,"heightIn":20,"pieceCount":23,"fabricCount":12, design: () => require('../designs/23-night-owl.json'), thumbnail: () => require('./23-night-owl.webp') },
  { "id":"db6db08b-2edb-433c-8022-954d2f3eb30b","name":"Peace Wreath","widthIn":20,"heightIn":20,"pieceCount":33,"fabricCount":9, design: () => require('../designs/24-peace-wreath.json'), thumbnail: () => require('./24-peace-wreath.webp') },
  { "id":"b4dfae76-0d29-40de-8bbd-19838382199a","name":"Down on the Farm","widthIn":37,"heightIn":31,"pieceCount":85,"fabricCount":16, design: () => require('../designs/25-down-on-the-farm.json'), thumbnail: () => require('./25-down-on-the-farm.webp') },
  { "id":"4b24acee-fe30-4f51-8e96-dbcafdfcae7c","name":"Once Upon a Time","widthIn":33,"heightIn":37,"pieceCount":89,"fabricCount":16, design: () => require('../designs/26-once-upon-a-time.json'), thumbnail: () => require('./26-once-upon-a-time.webp') },
  { "id":"e71fe20a-4706-4f47-84a4-7c30279b31f5","name":"Under the Stars","widthIn":34,"heightIn":30,"pieceCount":47,"fabricCount":16, design: () => require('../designs/27-under-the-stars.json'), thumbnail: () => require('./27-under-the-stars.webp') },
  { "id":"18afff26-a56c-4f99-86f1-693bfd269c19","name":"Glad Tidings","widthIn":28,"heightIn":34,"pieceCount":60,"fabricCount":13, design: () => require('../designs/28-glad-tidings.json'), thumbnail: () => require('./28-glad-tidings.webp') },
  { "id":"3fd1b712-50f4-4faf-89d4-e6958baf63ac","name":"Porch Music","widthIn":28,"heightIn":34,"pieceCount":69,"fabricCount":16, design: () => require('../designs/29-porch-music.json'), thumbnail: () => require('./29-porch-music.webp') },
  { "id":"bcbae517-e603-4d96-8b7c-d112e92ddc48","name":"Opening Night","widthIn":30,"heightIn":34,"pieceCount":70,"fabricCount":16, design: () => require('../designs/30-opening-night.json'), thumbnail: () => require('./30-opening-night.webp') },
  { "id":"866bf4e9-f007-4756-888a-e93f0de2be5a","name":"Evening Roundup","widthIn":37,"heightIn":31,"pieceCount":69,"fabricCount":16, design: () => require('../designs/31-evening-roundup.json'), thumbnail: () => require('./31-evening-roundup.webp') },
  { "id":"84d8dbe5-035d-4c06-8134-14d74f9dece3","name":"Gone Fishing","widthIn":32,"heightIn":30,"pieceCount":68,"fabricCount":16, design: () => require('../designs/32-gone-fishing.json'), thumbnail: () => require('./32-gone-fishing.webp') },
  { "id":"f59b5ada-3467-4d93-8a5d-20e776c0306c","name":"Fresh Picked","widthIn":26,"heightIn":32,"pieceCount":30,"fabricCount":15, design: () => require('../designs/33-fresh-picked.json'), thumbnail: () => require('./33-fresh-picked.webp') },
  { "id":"35f0e948-a52d-4132-8561-70b0039922bf","name":"Sew Happy","widthIn":34,"heightIn":28,"pieceCount":61,"fabricCount":16, design: () => require('../designs/34-sew-happy.json'), thumbnail: () => require('./34-sew-happy.webp') },
  { "id":"07db1368-3f97-4f83-846a-e1d9b477617f","name":"Two by Two","widthIn":35,"heightIn":37,"pieceCount":51,"fabricCount":16, design: () => require('../designs/35-two-by-two.json'), thumbnail: () => require('./35-two-by-two.webp') },
  { "id":"cd155310-eb47-466f-87a1-1bc6180d0a99","name":"To Have and to Hold","widthIn":32,"heightIn":32,"pieceCount":129,"fabricCount":16, design: () => require('../designs/36-to-have-and-to-hold.json'), thumbnail: () => require('./36-to-have-and-to-hold.webp') },
];
