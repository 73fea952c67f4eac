import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { readDesign, motifPlacements, newDesign, type Design } from '@pressleaf/core';
import type { DesignVersion, GalleryItem, Page, Pattern, Session, Submission, User } from '@pressleaf/core/api';
import fox from '@pressleaf/library/catalog/motifs/red-fox.json';
import type { Backend, NewUser } from './Backend';
import { DeviceStorage } from './DeviceStorage';
import { EditorDriver } from './EditorDriver';
import type { Phone } from './Phone';

/** For a wait on a pattern, its summary or its files. That is seconds of CPU, and the first one also starts a worker. */
export const UNTIL_MADE = { timeout: 120_000 };

/** A fox on a 20 in block, in a 2 in border. */
export function foxQuilt({ name = 'Fox at Dawn', x = 10, borderFabricId = 'jewel' } = {}): Design {
  const placements = motifPlacements(fox, { x, y: 10, scale: 1 }, randomUUID);
  return readDesign({
    ...newDesign({ id: randomUUID(), name, blockWidthIn: 20, blockHeightIn: 20, backgroundFabricId: 'dawn' }),
    borders: [{ id: randomUUID(), order: 0, widthIn: 2, fabricId: borderFabricId }],
    placements: placements.map((placement, z) => ({ ...placement, z })),
  });
}

export const gemsOf = async (backend: Backend, as: Session) =>
  (await backend.call<User>('GET /account', { as })).gemBalance;

export const listed = async <Item>(backend: Backend, url: string, as?: Session) =>
  (await backend.call<Page<Item>>(`GET ${url}`, { as })).items;

/** Made on the server alone, for one gem. */
export async function readyPattern(backend: Backend, as: Session, design = foxQuilt(), submitToStore = false) {
  const { version } = await backend.call<DesignVersion>(`PUT /designs/${design.id}`, {
    as,
    body: { baseVersion: 0, design },
  });
  const { id } = await backend.call<Pattern>('POST /patterns', {
    as,
    body: { designId: design.id, designVersion: version, submitToStore, hasRightToShare: true },
  });
  await expect
    .poll(() => backend.call(`GET /patterns/${id}`, { as }), { ...UNTIL_MADE, intervals: [200] })
    .toMatchObject({ status: 'ready' });
  return id;
}

let published = 0;

/** Each has its fox in a new spot, since the gallery refuses a copy of a quilt that it has. */
export const originalQuilt = (name: string) => foxQuilt({ name, x: 10 + ++published / 100 });

/** An approved design, by a new quilter unless one is given. Tests share a server, so give each its own name. */
export async function publishedQuilt(
  backend: Backend,
  name: string,
  { author, sourceGalleryId = null }: { author?: Session; sourceGalleryId?: string | null } = {},
): Promise<GalleryItem> {
  const design = { ...originalQuilt(name), sourceGalleryId };
  const patternId = await readyPattern(backend, author ?? (await backend.createUser({ gems: 1 })), design, true);
  const as = await backend.createUser({ role: 'moderator' });
  const submission = (await listed<Submission>(backend, '/moderation/submissions', as)).find(
    waiting => waiting.patternId === patternId,
  );
  await backend.call(`POST /moderation/submissions/${submission?.id}`, { as, body: { decision: 'approve' } });
  const item = (await listed<GalleryItem>(backend, '/gallery')).find(({ title }) => title === name);
  if (!item) throw new Error(`"${name}" did not reach the gallery`);
  return item;
}

/** Signs in with a design on the device, and ends on its Generate Pattern screen. */
export async function openGeneratePattern(phone: Phone, user: NewUser, design = foxQuilt()) {
  await new DeviceStorage(phone.page).seed(design);
  await phone.restart();
  const session = await phone.signIn(user);
  await new EditorDriver(phone).open(design.name);
  await phone.tap('Generate Pattern');
  return session;
}

export async function openFromAccount(phone: Phone, ...rows: string[]) {
  await phone.openTab('Account');
  for (const row of rows) await phone.tap(new RegExp(`^${row}`));
}

export const pdfPage = (phone: Phone, page = 1) =>
  phone.page.getByRole('img', { name: `PDF page ${page}`, exact: true });

export const expectPatternOpen = (phone: Phone) => expect(pdfPage(phone)).toBeVisible(UNTIL_MADE);

export const wallet = (phone: Phone) => phone.page.getByRole('group', { name: /^\d+ gems? · / });
