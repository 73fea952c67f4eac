import { counted } from '@pressleaf/core';
import type { User } from '@pressleaf/core/api';
import { formatDate } from './common';

function passStatus({ hasActivePass, passExpiresAt }: User): string {
  if (!passExpiresAt) return 'No pass';
  return `Pass ${hasActivePass ? 'expires' : 'expired'} ${formatDate(passExpiresAt)}`;
}

export const storeStrings = {
  title: 'Store',
  subtitle: 'Designing is always free',
  needGem: 'This pattern takes one gem, or a pass.',
  gems: (count: number) => counted(count, 'gem'),
  pass: (days: number) => `${days}-day pass`,
  passStatus,
  wallet: (user: User) => `${counted(user.gemBalance, 'gem')} · ${passStatus(user)}`,
  gemPacks: { title: 'Gem packs', hint: 'One gem buys one pattern, yours to keep.' },
  passes: { title: 'Passes', hint: 'A pass never renews. Buy another and its days are added on.' },
  patterns: (count: number) => counted(count, 'pattern'),
  unlimited: 'Unlimited patterns',
  buy: (product: string, price: string) => `Buy ${product} for ${price}`,
  added: (product: string) => `${product} added. Thank you!`,
  failures: {
    cancelled: 'Purchase canceled. You were not charged.',
    unavailable: 'Purchases are unavailable right now. Please try again later.',
    refused: 'The payment was declined. You were not charged.',
  },
  waiting: 'Your purchase went through. It will be added as soon as Pressleaf can be reached.',
  unverified: 'We could not verify that purchase, so nothing was added. If you were charged, tell us under Feedback.',
  restore: 'Restore purchases',
  restored: (count: number) =>
    count > 0 ? `${counted(count, 'purchase')} restored.` : 'Your purchases are up to date.',
  history: {
    title: 'Purchase history',
    empty: { title: 'No purchases yet', message: 'Gems and passes that you buy will be listed here.' },
    openStore: 'Open the Store',
  },
} as const;
