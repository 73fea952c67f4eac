import fc from 'fast-check';
import { mailPattern } from '../../src/data/patterns/sending';
import type { ShelvedPattern } from '../../src/data/patterns/shelf';
import { outgoingFile } from '../../src/domain/services';
import { provideTestServices } from '../support/services';

const shownName = (title: string) => outgoingFile('stored', 'pdf', title, 'pattern').shownName;

it.each([
  ['Héron / Lake: 2', 'Héron Lake 2 pattern.pdf'],
  ['Nana’s Garden', 'Nanas Garden pattern.pdf'],
  ['鶴の舞', '鶴の舞 pattern.pdf'],
  ['🦊', 'Pressleaf pattern.pdf'],
])('names the file of "%s" "%s"', (title, name) => expect(shownName(title)).toBe(name));

it('makes any title a name that a file system takes', () => {
  const titles = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), fc.constant('𠀀'.repeat(60)));
  fc.assert(
    fc.property(titles, title => {
      expect(shownName(title)).toMatch(/^[^\s.][^./\\:*?"<>|%#\p{C}]*\.pdf$/u);
      expect(Buffer.byteLength(shownName(title))).toBeLessThan(255);
    }),
  );
});

it.each([
  ['done', 0],
  ['cancelled', 0],
  ['unavailable', 1],
])('opens the share sheet only without a mail account: composer %s', async (outcome, shares) => {
  const compose = jest.fn().mockResolvedValue(outcome);
  const share = { shareFile: jest.fn(), shareLink: jest.fn() };
  provideTestServices({ mail: { compose }, share });
  await mailPattern({ name: 'Fox', localPath: 'fox.pdf' } as ShelvedPattern, { subject: 'Fox', body: '' });
  expect(compose.mock.lastCall[0].attachment).toEqual({ name: 'fox.pdf', kind: 'pdf', shownName: 'Fox pattern.pdf' });
  expect(share.shareFile).toHaveBeenCalledTimes(shares);
});
