import type { Session } from '@pressleaf/core/api';

export const sessionOf = (id: string): Session => ({
  token: `token-of-${id}`,
  user: {
    id,
    email: `${id}@example.com`,
    handle: id,
    role: 'quilter',
    gemBalance: 0,
    passExpiresAt: null,
    hasActivePass: false,
    paper: 'letter',
    createdAt: new Date(0).toISOString(),
  },
});
