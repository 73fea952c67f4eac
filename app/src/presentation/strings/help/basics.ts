import type { HelpTopic } from './topic';

export const basicTopics = {
  motifs: {
    title: 'Add a bird, a tree or a flower',
    steps: [
      'Tap **Motifs**.',
      'Choose a category, or type what you are looking for.',
      'Tap a picture, and it appears in the middle of your quilt.',
    ],
    picture: 'A search for “woodland”.',
    tip: 'Hold your finger on a picture to see it larger, with its size and difficulty, or to give it a star.',
  },
  move: {
    title: 'Move, resize, turn or delete',
    steps: [
      'Tap something on the quilt to select it. Then drag it to move it.',
      'Drag the gold handles at its corners to resize it or turn it.',
      '**Flip H** and **Flip V** mirror it, **Duplicate** copies it, and **Delete** removes it.',
    ],
    picture: 'The ringed handle resizes the heron.',
    tip: 'Pinch with two fingers to zoom. Things line up by themselves as you drag them; to stop that, tap **Arrange**, then **Snap**.',
  },
  fabric: {
    title: 'Change a fabric',
    steps: [
      'Tap **Fabric**.',
      'On the quilt, tap the piece, border or background that you want to change.',
      'Tap fabrics to try them on, then tap **Done**.',
    ],
    picture: 'The quilt stays in view while you try fabrics.',
    tip: '**This piece** changes only that one. **In object** changes its fabric all through the motif, and **Everywhere** changes it all over the quilt.',
  },
  borders: {
    title: 'Add borders',
    steps: [
      'Tap the background, so that no motif is selected.',
      'Tap **Borders**, then **Add border**.',
      'Set its width with − and +. Tap its swatch to choose a fabric.',
    ],
    picture: 'Each border has a row of its own.',
    tip: 'Borders add to the finished size. To tuck a motif beneath them, select it and tap **Arrange**, then **Under borders**. **Over borders** brings it out again.',
  },
  size: {
    title: 'Change the size of the quilt',
    steps: [
      'Tap the background, then tap **Size**.',
      'Type the new width and height of the block, which is the part inside the borders.',
      'Choose whether the artwork changes size too, and tap **Resize block**.',
    ],
    picture: 'Choosing a new size for the block.',
    tip: 'Sizes are in inches. You can type 20.5 or 20 1/2.',
  },
  undo: {
    title: 'Undo a mistake',
    steps: [
      'Tap the arrow that curves to the left, at the top of the screen. The one beside it redoes the change.',
      'To go back several steps at once, tap the background, then **History**, then a step.',
    ],
    picture: 'History lists what you have done.',
    tip: 'Your design saves by itself. You can undo the last 50 steps, even on another day.',
  },
} satisfies Record<string, HelpTopic>;
