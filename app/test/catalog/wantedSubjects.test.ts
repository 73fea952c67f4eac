import fs from 'node:fs';
import path from 'node:path';
import { motifDifficulty, slugOf, summaryOf } from '@pressleaf/core';
import { bundledCatalog, SHIPPED_SUFFIX, shippedPacks } from '@pressleaf/library';
import { companionsOf } from '../../src/data/catalog/companions';
import { listMotifs } from '../../src/data/catalog/listing';
import { motifSearch } from '../../src/data/catalog/search/motifSearch';

/** Three rows of tiles, which is what a phone shows without scrolling. */
const FIRST_RESULTS = 9;

const inPacks = shippedPacks().flatMap(pack => pack.motifs.map(motif => ({ ...summaryOf(motif), pack })));
const library = listMotifs({ motifSummaries: bundledCatalog().motifs }, new Map(inPacks.map(each => [each.id, each])));
const search = motifSearch(library);
const nameOf = ({ id }: { id: string }) => id.replace(SHIPPED_SUFFIX, '');
const firstFor = (query: string) => search(query).items.slice(0, FIRST_RESULTS).map(nameOf);

it('finds each wanted subject that has been drawn among the first results, without guessing', () => {
  const names = new Set(library.map(nameOf));
  const drawn = fs
    .readFileSync(path.join(__dirname, '../../../library/wanted-subjects.txt'), 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split(' = '))
    .filter(([phrase = '', name]) => name ?? names.has(slugOf(phrase)));
  const missed = drawn.filter(
    ([phrase = '', name = slugOf(phrase)]) => search(phrase).guess ?? !firstFor(phrase).includes(name),
  );
  expect(drawn.length).toBeGreaterThanOrEqual(400);
  expect(missed).toEqual([]);
});

it.each([
  ['fuschia', 'fuchsia'],
  ['pointsetta', 'poinsettia'],
  ['daschund', 'dachshund'],
  ['dolfin', 'dolphin'],
  ['chiwawa', 'chihuahua'],
  ['teradactyl', 'pterodactyl'],
  ['crisanthemum', 'chrysanthemum'],
  ['shitzu', 'shih tzu'],
  ['tiger lilly', 'tiger lily'],
])('takes "%s" for "%s", and says so', (typed, meant) => {
  expect([search(typed).guess, firstFor(typed)[0]]).toEqual([meant, slugOf(meant)]);
});

it('does not answer one word with another that looks like it, or with a whole category', () => {
  const withoutTrucks = motifSearch(library.filter(({ category }) => category !== 'Vehicles'));
  expect(withoutTrucks('truck').items).toEqual([]);
  expect(search('cats').items.map(nameOf)).not.toContain('corgi');
});

it('finds all that is for a holiday by its full name', () => {
  expect(search("valentine's day").items.map(nameOf)).toEqual(expect.arrayContaining(['cupid', 'heart', 'rose']));
});

it('takes "easy" and "beginner" from the pieces and fabrics', () => {
  const easy = library.filter(({ pieceCount, fabricCount }) => pieceCount <= 10 && fabricCount <= 5);
  expect(library.filter(motif => motifDifficulty(motif) === 'Easy')).toEqual(easy);
  expect(new Set(search('beginner').items)).toEqual(new Set(easy));
});

describe('what goes with a motif', () => {
  it.each([
    ['canoe', 'still-lake'],
    ['chickadee', 'mossy-branch'],
    ['tulip-head', 'straight-stem'],
    ['teacup', 'teapot'],
    ['t-rex', 'volcano'],
  ])('offers the %s the %s', (name, companion) => {
    const offered = library.filter(motif => nameOf(motif) === name).flatMap(motif => companionsOf(motif, library));
    expect(offered.map(nameOf)).toContain(companion);
  });

  it('is several others for every motif', () => {
    const poorlyServed = library.filter(motif => {
      const companions = companionsOf(motif, library);
      return companions.length < 5 || companions.includes(motif);
    });
    expect(poorlyServed).toEqual([]);
  });
});
