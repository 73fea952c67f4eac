import type { HelpTopic } from './topic';

export const colorTopics = {
  colorways: {
    title: 'Try other colors on the whole quilt',
    steps: [
      'Tap **Color**, then **Colorways**.',
      'Tap a small picture to try it. Slide the row sideways for more.',
      'Tap **Done** to keep it, or **As it was** to go back.',
    ],
    picture: 'Heron Lake in the Autumn colorway.',
    tip: 'Animals, people and photos keep their colors, except in the one-color versions. To keep anything else as it is, select it and tap **Color**, then **Pin colors**.',
  },
  fewerFabrics: {
    title: 'Use fewer fabrics',
    steps: [
      'Tap **Color**, then **Fewer fabrics**.',
      'Tap − or one of the numbers. Fabrics that look alike are merged, and you see what the cloth will cost.',
      'Tap + if you went too far, then tap **Done**.',
    ],
    picture: 'The same quilt in 14 fabrics.',
    tip: 'Tap a fabric that you love to pin it, and it will stay.',
  },
  palette: {
    title: 'See or swap the quilt’s fabrics',
    steps: [
      'Tap **Color**, then **Palette**.',
      'Tap a fabric to see where it is on the quilt.',
      'Tap **Swap** to replace it everywhere.',
    ],
    picture: 'The Palette lists every fabric in the quilt.',
    tip: 'The backing is in this list too. A fabric that is no longer sold is marked **Discontinued**.',
  },
  binding: {
    title: 'Choose the binding',
    steps: [
      'Tap **Color**, then **Binding**.',
      'Tap a fabric, and it shows as a narrow band around the quilt. Then tap **Done**.',
    ],
    picture: 'A gold binding.',
    tip: 'Until you choose one, the binding matches the edge of the quilt. **Match edge** goes back to that.',
  },
  values: {
    title: 'Check lights and darks',
    steps: [
      'Tap **Color**, then **Values**, to see the quilt in gray.',
      'Where two pieces melt together, give one a lighter or darker fabric.',
      'Tap **Values** again to bring the color back.',
    ],
    picture: 'In gray, you see only light and dark.',
    tip: '**Light wall**, also under Color, hangs the quilt on a pale wall, where a dark border is easier to judge. Neither changes your design.',
  },
} satisfies Record<string, HelpTopic>;
