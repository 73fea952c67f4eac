import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumOf } from '@pressleaf/core';
import { editorStrings } from '../src/presentation/strings/editor';
import { helpTopics } from '../src/presentation/strings/help';

const filesIn = (folder: string) =>
  readdirSync(join(__dirname, '..', folder), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

const boldWords = Object.values(helpTopics)
  .flatMap(({ steps, tip }) => [...steps, tip])
  .flatMap(sentence => sentence.split('**').filter((_, index) => index % 2 === 1));

test('Help names every button of the editor, apart from the two rows that line things up', () => {
  const labels = Object.entries(editorStrings.buttons)
    .filter(([name]) => !/^(help|align|space)/.test(name))
    .map(([, names]) => names.at(-1) ?? '');
  expect(labels.filter(label => !boldWords.includes(label))).toEqual([]);
});

test('whatever Help says to tap is a word that the app shows', () => {
  const source = [...filesIn('src/presentation/strings'), ...filesIn('src/domain/editor/tools')]
    .filter(file => !file.includes(join('strings', 'help')))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  // A whole label, or one that a figure follows, such as "Buy 1 yd".
  const isShown = (word: string) => source.includes(`'${word}'`) || source.includes('`' + word + ' ${');
  expect(boldWords.filter(word => !isShown(word))).toEqual([]);
});

test('each topic has a picture, and together they are under 1.5 MB', () => {
  const pictures = filesIn('assets/help');
  const wanted = Object.keys(helpTopics).map(id => join(__dirname, `../assets/help/${id}.webp`));
  expect(pictures.sort()).toEqual(wanted.sort());
  expect(sumOf(pictures, file => statSync(file).size)).toBeLessThan(1_500_000);
});
