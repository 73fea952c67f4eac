import type { CDPSession, Page } from '@playwright/test';
import type { Point } from '@pressleaf/core';

const RESTING_SECONDS = 0.15;

const between = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches, sent the way a touch screen sends them. */
export class Fingers {
  private readonly session: Promise<CDPSession>;
  private held: Point[] = [];

  constructor(page: Page) {
    this.session = page.context().newCDPSession(page);
  }

  /** Puts more fingers down, beside any that are down already. */
  press(...points: Point[]) {
    return this.send('touchStart', [...this.held, ...points]);
  }

  /** Moves each finger that is down to its target. */
  async slide(targets: Point[], steps = 4) {
    const from = this.held;
    for (let step = 1; step <= steps; step++) {
      await this.send(
        'touchMove',
        from.map((start, index) => between(start, targets[index] ?? start, step / steps)),
      );
    }
  }

  lift() {
    return this.send('touchEnd', []);
  }

  cancel() {
    return this.send('touchCancel', []);
  }

  async tap(point: Point) {
    await this.press(point);
    await this.lift();
  }

  async drag(from: Point, to: Point) {
    await this.press(from);
    await this.slide([to]);
    await this.lift();
  }

  async pinch({ x, y }: Point, fromGap: number, toGap: number) {
    const pair = (gap: number) => [
      { x: x - gap / 2, y },
      { x: x + gap / 2, y },
    ];
    await this.press(...pair(fromGap));
    await this.slide(pair(toGap));
    await this.lift();
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: Point[]) {
    this.held = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    // A finger rests before it lifts. Otherwise Chromium sees a fling, and spends the next tap on stopping it.
    const timestamp = Date.now() / 1000 - (type === 'touchEnd' ? 0 : RESTING_SECONDS);
    await (await this.session).send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}
