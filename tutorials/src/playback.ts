import { boxCenter, boxHeight, pointAlong, sumOf } from '@pressleaf/core';
import { finger, phone, SCREEN_CENTER } from './props/phone';
import { SCREEN, type Shot, type StepName } from './recording';
import { required } from './required';
import { COLORS } from './stage/look';
import { during, eased } from './stage/motion';
import type { Stage, Supplies } from './stage/Stage';

/** How long each kind of shot shows, compared with the others. */
const LENGTHS = { press: 1, slide: 0.07, result: 0.3 };
const HAND_ENTERS = { x: SCREEN.width, y: SCREEN.height * 0.7 };
const MARGIN = 14;

const lengthOf = (shot: Shot): number => LENGTHS[shot.finger?.action ?? 'result'];

export const shotsOf = (stage: Stage, step: StepName): Supplies['shots'] =>
  stage.supplies.shots.filter(shot => shot.step === step);

function drawFinger(stage: Stage, shot: Shot, before: Shot | undefined, t: number): void {
  const from = before?.finger ?? HAND_ENTERS;
  if (!shot.finger) finger(stage, from, 0, 1 - t);
  else if (shot.finger.action === 'slide') finger(stage, shot.finger, 1, 1);
  else
    finger(
      stage,
      pointAlong(from, shot.finger, eased(t, 0.2, 0.7)),
      eased(t, 0.7, 0.85),
      before ? 1 : eased(t, 0, 0.3),
    );
}

/** Plays one recorded step on a phone that fills the picture, from 0 to 1. */
export function playStep(stage: Stage, step: StepName, t: number): void {
  const shots = shotsOf(stage, step);
  const startOf = (index: number): number => sumOf(shots.slice(0, index), lengthOf) / sumOf(shots, lengthOf);
  const index = shots.findLastIndex((_, each) => startOf(each) <= t);
  const shot = required(shots[index], `a recording of the step "${step}"`);
  const scale = boxHeight(stage.frame) / (SCREEN.height + 2 * MARGIN);
  stage.fill(stage.frame, COLORS.raised);
  stage.at({ ...boxCenter(stage.frame), scale, anchor: SCREEN_CENTER }, () => {
    phone(stage, shot.image);
    drawFinger(stage, shot, shots[index - 1], during(t, startOf(index), startOf(index + 1)));
  });
}
