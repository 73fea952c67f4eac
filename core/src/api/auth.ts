// POST /auth/request-code  open  CodeRequest -> 204; too_many_requests, mail_unavailable
// POST /auth/verify        open  CodeEntry   -> Session; wrong_code (also when used up or expired)
// POST /auth/signout                         -> 204
import { z } from 'zod';
import { userSchema } from './account';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

const EMAIL_HINT = 'Enter an e-mail address, like name@example.com';

export const emailSchema = z
  .string(EMAIL_HINT)
  .overwrite(email => email.replace(/\s/g, '').toLowerCase())
  .max(254, { error: EMAIL_HINT, abort: true })
  .check(z.email(EMAIL_HINT));

const CODE_HINT = 'Enter the six digits from the e-mail';

export const signInCodeSchema = z
  .string(CODE_HINT)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), CODE_HINT);

export const codeRequestSchema = z.strictObject({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeEntrySchema = z.strictObject({ email: emailSchema, code: signInCodeSchema });
export type CodeEntry = z.infer<typeof codeEntrySchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
