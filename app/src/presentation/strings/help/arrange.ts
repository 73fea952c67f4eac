import type { HelpTopic } from './topic';

export const arrangeTopics = {
  layers: {
    title: 'Put one thing behind another',
    steps: [
      'Select it, and tap **Send back** or **Forward**. Each tap passes one thing that it overlaps.',
      'To go all the way, tap **Arrange**, then **To back** or **To front**.',
      'To see the whole order, tap the background, then **Layers**.',
    ],
    picture: 'Layers lists everything, with the front first.',
    tip: 'Layers is also the easy way to select something that is small or covered up.',
  },
  arrange: {
    title: 'Group, line up or lock',
    steps: [
      'Select one thing, and tap **Arrange**, then **Select more**. Tap each of the others, then **Done**.',
      'Tap **Arrange**. **Group** makes them move as one, until you tap **Ungroup**.',
      'The last two rows of buttons line them up, or space them evenly.',
    ],
    picture: 'The Arrange buttons. Slide them up for more.',
    tip: 'With nothing selected, you can begin with **Select**. **Lock**, under Arrange, keeps something from being moved or deleted until you tap **Unlock**.',
  },
  repeat: {
    title: 'Repeat in a row or around a border',
    steps: [
      'Select a motif, then tap **Arrange** and **Repeat**.',
      'Choose **Row**, **Corners** or **Border**.',
      'Set how many you want, and tap **Done**.',
    ],
    picture: 'One tulip becomes a row.',
    tip: 'The copies are sized to fit. You are warned if their pieces get too small to cut.',
  },
  wreath: {
    title: 'Make a wreath',
    steps: [
      'Select a motif, then tap **Arrange** and **Wreath**.',
      'Set the number of repeats and the size of the circle, and tap **Done**.',
    ],
    picture: 'One tulip becomes a wreath.',
    tip: 'To adjust it later, select it and tap **Shape**, then **Edit wreath**.',
  },
} satisfies Record<string, HelpTopic>;
