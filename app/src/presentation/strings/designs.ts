import { counted, formatFacts, quiltDifficulty } from '@pressleaf/core';
import type { Starter } from '@pressleaf/library/catalog/starters';
import { DAYS_KEPT } from '../../data/designs/recentlyDeleted';

export const designStrings = {
  title: 'My Designs',
  newDesign: 'New Design',
  empty: { title: 'No designs yet', message: 'Designing is free, and works without an account or a connection.' },
  whereGuestDesignsLive:
    'Your designs are only on this device, and in its own backup if that is turned on. An account keeps them safe in the cloud, for free.',
  menu: (name: string) => `Options for ${name}`,
  rename: 'Rename',
  renameTitle: 'Rename design',
  duplicate: 'Duplicate',
  remove: 'Delete',
  confirmRemove: (name: string) => ({
    title: `Delete “${name}”?`,
    message: `You can restore it from Recently deleted for ${DAYS_KEPT} days. Patterns that you made from it stay in My Patterns.`,
    confirmLabel: 'Delete',
  }),
  recentlyDeleted: {
    title: 'Recently deleted',
    about: `Deleted designs, and copies that you did not keep, stay on this device for ${DAYS_KEPT} days.`,
    howTo: 'Tap one to restore it.',
    empty: 'Nothing here',
    reasons: { deletedHere: 'Deleted', deletedElsewhere: 'Deleted on another device', notChosen: 'Copy not kept' },
    daysLeft: (days: number) => `${counted(days, 'day')} left`,
    restore: 'Restore',
    restored: (name: string) => `“${name}” is back in My Designs.`,
    erase: 'Delete forever',
    confirmErase: (name: string) => ({
      title: `Delete “${name}” forever?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete forever',
    }),
  },
  unreadable: 'This design’s file on this device is damaged.',
  blank: 'Or start with a plain block',
  name: 'Name',
  namePlaceholder: 'Name your quilt',
  sides: { widthIn: 'Block width', heightIn: 'Block height' },
  inches: 'in',
  commonSizes: 'Common sizes',
  sizeHint: 'The block is the background, 6 to 120 in a side. Borders add to it, and you can resize it later.',
  background: 'Background fabric',
  allFabrics: 'All fabrics',
  create: 'Start designing',
} as const;

export const starterStrings = {
  title: 'Start from a quilt',
  seeAll: (count: number) => `See all ${count}`,
  label: (starter: Starter) =>
    [`Starter quilt: ${starter.name}`, ...formatFacts(starter), quiltDifficulty(starter)].join(', '),
  hint: 'You get your own copy to change as you like.',
  start: 'Start from this quilt',
} as const;
