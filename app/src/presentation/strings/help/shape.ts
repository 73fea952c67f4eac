import type { HelpTopic } from './topic';

export const shapeTopics = {
  stretch: {
    title: 'Stretch or squash something',
    steps: ['Tap it to select it.', 'Drag one of the white handles on its sides. The opposite side stays where it is.'],
    picture: 'Dragging the top handle down makes low, wide hills.',
    tip: 'If you see no white handles, pinch to zoom in.',
  },
  sizeAndAngle: {
    title: 'Set an exact size or angle',
    steps: ['Select something, then tap **Shape** and **Size & angle**.', 'Type a number, or tap − and +.'],
    picture: 'Sizes and places are in inches.',
    tip: 'Turn off **Keep proportions** to change only the width or only the height. For a quick quarter turn, tap **Arrange**, then **Rotate 90°**.',
  },
  movePiece: {
    title: 'Move one part of a motif',
    steps: [
      'Select the motif, then tap **Shape** and **Move piece**.',
      'Tap a piece. To move a wing with its feathers, choose **Several pieces** and tap each one.',
      'Drag the pieces, or turn and size them by their handles. Then tap **Done**.',
    ],
    picture: 'The heron raises its wing.',
    tip: 'The motif still moves as one afterward.',
  },
  reshape: {
    title: 'Change the outline of a piece',
    steps: [
      'Select the motif, then tap **Shape** and **Reshape**.',
      'Tap the piece, and drag any part of its outline.',
      'Tap a point to make it smooth or sharp, or to remove it. Tap the outline to add one.',
    ],
    picture: 'Round points are smooth, and square ones are sharp.',
    tip: 'If it goes wrong, **Restore shape** gives a piece its first outline back.',
  },
  cut: {
    title: 'Cut a piece in two',
    steps: [
      'Select the motif, then tap **Shape** and **Cut**.',
      'Choose **All pieces** or **One piece**, and draw a line right across, from outside to outside.',
      'Tap **Done**. Each part can now have its own fabric.',
    ],
    picture: 'A line right across the tulip.',
    tip: 'To trim something away, cut it off with **All pieces**. Tap the side that you do not want, and tap **Delete**.',
  },
  join: {
    title: 'Join pieces into one',
    steps: [
      'Select the motif, then tap **Shape** and **Join**.',
      'Tap each of the pieces. They must touch one another.',
      'Tap the gold button to join them.',
    ],
    picture: 'Two pieces, about to become one.',
    tip: 'The new piece takes the fabric of the largest. Fewer pieces make a quilt quicker to cut.',
  },
  cutOut: {
    title: 'Cut a hole with another shape',
    steps: [
      'Lay one shape on top of another, like a cookie cutter.',
      'With the top one selected, tap **Shape**, then **Cut out**.',
      'Tap **Cut it out**. The top shape goes, and leaves its hole.',
    ],
    picture: 'The star will leave a hole in the circle.',
    tip: 'For a crescent moon, cut one circle out of the edge of another.',
  },
  outline: {
    title: 'Put an outline around something',
    steps: ['Select it, then tap **Shape** and **Outline**.', 'Choose how far the outline shows, and tap **Done**.'],
    picture: 'A ¼ in outline around a tulip.',
    tip: 'The outline is one more layer of cloth behind it. Change its fabric as you would any piece’s.',
  },
  breakApart: {
    title: 'Take a motif apart, or rename it',
    steps: [
      'Select the motif, and tap **Shape**.',
      '**Drop scenery** takes away the lawn, water or branch that it came with, if it has any. **Restore scenery** puts that back.',
      '**Break apart** makes each piece a separate object.',
    ],
    picture: 'This canoe can do without its patch of water.',
    tip: '**Rename** gives it a name of your own, which the pattern uses. To remove just one piece, select the motif, tap that piece, and tap **Delete**.',
  },
} satisfies Record<string, HelpTopic>;
