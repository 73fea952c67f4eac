import { expect, type Locator } from '@playwright/test';
import { boxWidth, quiltBox, type Design, type Point } from '@pressleaf/core';
import { DeviceStorage } from './DeviceStorage';
import { Fingers } from './Fingers';
import type { Phone } from './Phone';

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen`);
  return box;
}

export async function centerOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await boxOf(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Works the editor with fingers. Points are in the quilt's inches unless named otherwise. */
export class EditorDriver {
  readonly fingers: Fingers;
  readonly storage: DeviceStorage;
  /** Of the open design. */
  name = '';

  constructor(private readonly phone: Phone) {
    this.fingers = new Fingers(phone.page);
    this.storage = new DeviceStorage(phone.page);
  }

  get infoBox() {
    return this.phone.button(/^Quilt info/);
  }

  get selection() {
    return this.phone.page.getByTestId('selection');
  }

  get quilt() {
    return this.phone.page.getByRole('img', { name: /^Quilt, / });
  }

  /** From My Designs, makes a design and ends in the editor. */
  async start({ name = 'Test Quilt', width = '20', height = '20' } = {}) {
    await this.phone.tap('New Design');
    await this.phone.field('Name').fill((this.name = name));
    await this.phone.field('Block width').fill(width);
    await this.phone.field('Block height').fill(height);
    await this.phone.tap('Start designing');
    await expect(this.quilt).toBeVisible();
  }

  /** From My Designs. */
  async open(name: string) {
    await this.phone.page.getByRole('button', { name: `${(this.name = name)}, ` }).tap();
    await expect(this.quilt).toBeVisible();
  }

  /** Puts a ready-made design on the device and opens it. */
  async load(design: Design) {
    await this.storage.seed(design);
    await this.phone.restart();
    await this.open(design.name);
  }

  /** Taps buttons in turn, such as a menu and then a button in it. */
  async use(...buttons: string[]) {
    for (const button of buttons) await this.phone.tap(button);
  }

  async addMotif(title: string) {
    await this.phone.tap('Motifs');
    await this.search('Search motifs', title);
    await this.phone.tap(new RegExp(`^${title}, \\d+ piece`));
    await expect(this.selection).toHaveText(title);
    await expect(this.phone.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  async addBorder() {
    if (await this.phone.button('Deselect').isVisible()) await this.phone.tap('Deselect');
    await this.use('Borders', 'Add border', 'Done');
  }

  /** With the fabrics open. */
  findFabric(name: string) {
    return this.search('Search fabrics', name);
  }

  /** Where room is short, a button stands in for a picker's search box. */
  private async search(box: string, query: string) {
    const opener = this.phone.button(box);
    await expect(opener.or(this.phone.field(box))).toBeVisible();
    if (await opener.isVisible()) await opener.tap();
    await this.phone.field(box).fill(query);
  }

  async chooseFabric(name: string) {
    await this.findFabric(name);
    await this.phone.tap(name);
  }

  async type(field: string, text: string) {
    await this.phone.field(field).fill(text);
    await this.phone.field(field).press('Enter');
    await expect(this.phone.field(field)).not.toBeFocused();
  }

  /** The open design as the device has stored it, once autosave has caught up. */
  async saved(): Promise<Design> {
    await expect(this.phone.page.getByText(/^Saved/)).toBeVisible();
    const design = (await this.storage.designs()).find(({ name }) => name === this.name);
    if (!design) throw new Error(`"${this.name}" is not stored`);
    return design;
  }

  /** Where a point of the quilt is on screen. */
  async onScreen({ x, y }: Point): Promise<Point> {
    const inches = quiltBox(await this.saved());
    await this.settle();
    const points = await boxOf(this.quilt);
    const scale = points.width / boxWidth(inches);
    return { x: points.x + (x - inches.left) * scale, y: points.y + (y - inches.top) * scale };
  }

  async handle(kind: 'Move' | 'Resize' | 'Rotate'): Promise<Point> {
    await this.settle();
    return centerOf(this.phone.page.getByRole('img', { name: `${kind} handle` }));
  }

  async tapAt(point: Point) {
    await this.fingers.tap(await this.onScreen(point));
  }

  async drag(from: Point, to: Point) {
    await this.fingers.drag(await this.onScreen(from), await this.onScreen(to));
  }

  /** Waits until the canvas has been drawn for its present size, which a panel that opens or closes changes. */
  async settle() {
    await this.phone.page.waitForFunction(() => {
      const canvas = document.querySelector('[data-testid=canvas]');
      const drawn = canvas?.querySelector('[data-testid=overlay]');
      return drawn && drawn.clientHeight === canvas?.clientHeight && drawn.clientWidth === canvas.clientWidth;
    });
  }
}
