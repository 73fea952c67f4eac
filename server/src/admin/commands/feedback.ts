import { writeFile } from 'node:fs/promises';
import { counted } from '@pressleaf/core';
import { userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { z } from 'zod';
import { FeedbackService, type FeedbackWithSender } from '../../modules/feedback/application/feedback.service';
import { OperatorError } from '../../shared/errors';
import { isoDate } from '../../shared/time';
import { checked } from '../inputs';
import type { AdminContext } from '../context';

const describe = ({ id, createdAt, category, email, designId, message }: FeedbackWithSender): string[] => [
  `${isoDate(createdAt)}  ${category}  ${email}  ${id}${designId ? '  (with a design)' : ''}`,
  ...message.split(/\r?\n/).map(line => `  ${line}`),
  '',
];

export function addFeedbackCommands(program: Command, admin: AdminContext): void {
  const feedback = program.command('feedback').description('read what quilters sent');
  feedback
    .command('list')
    .option('--last <count>', 'how many, newest first', '50')
    .action(async ({ last }: { last: string }) => {
      const count = checked('--last', z.coerce.number().int().positive(), last);
      const messages = await (await admin.get(FeedbackService)).newest(count);
      for (const message of messages) admin.print(...describe(message));
      admin.print(counted(messages.length, 'message'));
    });
  feedback
    .command('design <feedback-id> <file.json>')
    .description('save the design that a message is about, for npm run pattern')
    .action(async (id: string, file: string) => {
      const design = await (await admin.get(FeedbackService)).linkedDesign(id);
      if (!design) throw new OperatorError(`No message ${id} has a design that had been uploaded.`);
      await writeFile(userPath(file), JSON.stringify(design, null, 2));
      admin.print(`Saved ${file}.`);
    });
}
