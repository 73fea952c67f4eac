import { boxCenter } from '@pressleaf/core';
import type { Lesson, Scene } from '../lesson';
import { playStep, shotsOf } from '../playback';
import { phone, SCREEN_CENTER } from '../props/phone';
import type { StepName } from '../recording';
import { required } from '../required';
import { COLORS } from '../stage/look';
import type { Stage } from '../stage/Stage';

// The touches for these steps are in e2e/pictures/firstQuilt.spec.ts.

const scene = (step: StepName, actionSec: number, caption: string): Scene => ({
  caption,
  actionSec,
  draw: (stage, t) => playStep(stage, step, t),
});

function poster(stage: Stage): void {
  const { x, y } = boxCenter(stage.frame);
  const shots = [shotsOf(stage, 'addFox').at(-2), shotsOf(stage, 'sky').at(-2), shotsOf(stage, 'undo').at(-1)];
  stage.fill(stage.frame, COLORS.raised);
  shots.forEach((shot, index) =>
    stage.at({ x: x + (index - 1) * 415, y, anchor: SCREEN_CENTER }, () =>
      phone(stage, required(shot, 'a shot for the poster').image),
    ),
  );
}

export const firstQuilt: Lesson = {
  id: 'first-quilt',
  title: 'Design your first quilt',
  summary: 'Follow a finger through the app, from a plain block to a quilt that is ready for its pattern.',
  pictureHeight: 920,
  poster,
  scenes: [
    scene('newDesign', 3, 'Designing is free, and you need no account. In My Designs, tap New Design.'),
    scene(
      'name',
      5,
      'Name your quilt. The block is its background, and this one is 20 inches square. Tap Start designing.',
    ),
    scene('addHills', 7, 'Begin with what is farthest away. Tap Motifs, search for hills, and tap the ones you like.'),
    scene('moveHills', 4, 'Put a finger on the hills, and drag them down to the bottom of the block.'),
    scene('addFox', 6, 'Add a fox in the same way. It lands in the middle, in front of the hills.'),
    scene('sizeFox', 7, 'Drag the gold corner handle inward to make the fox smaller. Then drag the fox into place.'),
    scene('addSun', 9, 'Now add a sun, and drag it up into the sky.'),
    scene('sky', 10, 'To change the sky, tap it and then tap Fabric. Try as many as you like, and tap Done.'),
    scene('border', 6, 'To frame the picture, tap Borders, then Add border, then Done.'),
    scene('undo', 5, 'You cannot spoil anything. These arrows undo and redo, and your design saves by itself.'),
    scene('info', 3, 'Tap the bar above the quilt to see the cost, and how much of each fabric to buy.'),
    scene(
      'pattern',
      4,
      'When you are happy, tap Pattern. You sign in, and see what the quilt takes before you spend a gem.',
    ),
  ],
};
