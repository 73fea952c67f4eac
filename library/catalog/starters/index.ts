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
];
