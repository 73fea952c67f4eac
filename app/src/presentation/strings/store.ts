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
  held: (gems: number) => `${gems} held for ${gems === 1 ? 'a pattern' : 'patterns'} being made`,
  wallet: (user: User, gemsHeld: number) =>
    `${counted(user.gemBalance, 'gem')}${gemsHeld > 0 ? `, ${gemsHeld} held` : ''} · ${passStatus(user)}`,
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
  closed: {
    title: 'Buying is not open yet',
    message: 'Gems and passes are not on sale in Pressleaf yet. Any that you have still work, and designing is free.',
  },
  notAddedYet: 'Not added yet. Pressleaf will keep trying.',
  waiting: (count: number) => ({
    title: count === 1 ? 'Your purchase went through' : `Your ${count} purchases went through`,
    message: 'What you bought is not on your account yet. Pressleaf keeps trying, so there is no need to buy it again.',
  }),
  unverified: {
    title: 'We could not verify a purchase',
    message: 'Nothing was added, but Pressleaf will try again. If you were charged, tell us under Feedback.',
  },
  restore: 'Restore purchases',
  restored: (count: number) =>
    count > 0 ? `${counted(count, 'purchase')} restored.` : 'Your purchases are up to date.',
  history: {
    title: 'Purchase history',
    empty: { title: 'No purchases yet', message: 'Gems and passes that you buy will be listed here.' },
    gift: 'A gift from Pressleaf',
    openStore: 'Open the Store',
  },
} as const;
