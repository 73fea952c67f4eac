import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { pointAlong, type Point } from '@pressleaf/core';
import { RECORDING_DIR, RECORDING_FILE, type Shot, type StepName } from '@pressleaf/tutorials/src/recording';
import { centerOf } from '../support/EditorDriver';
import type { Fingers } from '../support/Fingers';
import { stillOf } from './camera';

const SHOTS_IN_A_DRAG = 12;

/** Works the app and takes a shot at each touch, so that the video's pace does not depend on the computer's speed. */
export class Recorder {
  private readonly shots: Shot[] = [];
  private readonly pictures = new Map<string, Buffer>();
  private current: StepName = 'newDesign';

  constructor(
    private readonly page: Page,
    private readonly fingers: Fingers,
  ) {}

  /** One captioned scene, which ends on its result. */
  async step(name: StepName, act: () => Promise<void>) {
    this.current = name;
    await act();
    this.keep(await stillOf(this.page));
  }

  async tap(target: Locator | Point) {
    if (!('x' in target)) await target.scrollIntoViewIfNeeded();
    const picture = await stillOf(this.page);
    this.keep(picture, { ...('x' in target ? target : await centerOf(target)), action: 'press' });
    await ('x' in target ? this.fingers.tap(target) : target.tap());
  }

  async type(field: Locator, text: string) {
    await this.tap(field);
    await field.fill(text);
  }

  async drag(from: Point, to: Point) {
    this.keep(await stillOf(this.page), { ...from, action: 'press' });
    await this.fingers.press(from);
    for (let shot = 1; shot <= SHOTS_IN_A_DRAG; shot++) {
      const point = pointAlong(from, to, shot / SHOTS_IN_A_DRAG);
      await this.fingers.slide([point], 1);
      this.keep(await this.page.screenshot(), { ...point, action: 'slide' });
    }
    await this.fingers.lift();
  }

  /** The screen as it was just before a step's last touch, or after it. */
  pictureOf(step: StepName, moment: 'lastTouch' | 'result') {
    const shot = this.shots.filter(each => each.step === step).at(moment === 'result' ? -1 : -2);
    return this.pictures.get(shot?.file ?? '');
  }

  async save() {
    await rm(RECORDING_DIR, { recursive: true, force: true });
    await mkdir(RECORDING_DIR, { recursive: true });
    for (const [file, picture] of this.pictures) await writeFile(path.join(RECORDING_DIR, file), picture);
    await writeFile(RECORDING_FILE, JSON.stringify(this.shots));
  }

  private keep(picture: Buffer, finger?: Shot['finger']) {
    const file = `${this.shots.length}.png`;
    this.pictures.set(file, picture);
    this.shots.push({ step: this.current, file, finger });
  }
}
