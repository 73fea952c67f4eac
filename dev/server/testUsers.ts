import { emailSchema, roleSchema, type Session } from '@pressleaf/core/api';
import { Database, found, SessionsService, UsersService, type RunningServer } from '@pressleaf/server';
import { z } from 'zod';

export const testUserSchema = z.strictObject({
  email: emailSchema,
  gems: z.int().min(0).optional(),
  passDays: z.int().min(0).optional(),
  role: roleSchema.optional(),
});
type TestUser = z.infer<typeof testUserSchema>;

/** They sign in like anyone else, with a code from the inbox. */
export const TEST_LOGINS: readonly TestUser[] = [
  { email: 'quilter@example.com', gems: 5 },
  { email: 'moderator@example.com', role: 'moderator' },
];

export class TestUsers {
  private readonly database: Database;
  private readonly users: UsersService;
  private readonly sessions: SessionsService;

  constructor(app: RunningServer['app']) {
    this.database = app.get(Database);
    this.users = app.get(UsersService);
    this.sessions = app.get(SessionsService);
  }

  async createLogins(): Promise<void> {
    for (const login of TEST_LOGINS) {
      if (!(await this.database.read(tx => this.users.findByEmail(tx, login.email)))) await this.signIn(login);
    }
  }

  signIn({ email, gems = 0, passDays = 0, role }: TestUser): Promise<Session> {
    return this.database.write(async tx => {
      const { id } = await this.users.findOrCreate(tx, email);
      await this.users.grant(tx, id, { quantity: gems, daysGranted: passDays });
      return { user: await this.users.change(tx, id, { role }), token: await this.sessions.open(tx, id) };
    });
  }

  async idOf(email: string): Promise<string> {
    return found(await this.database.read(tx => this.users.findByEmail(tx, email)), 'user').id;
  }
}
