import { arrangeTopics } from './arrange';
import { basicTopics } from './basics';
import { colorTopics } from './color';
import { createTopics } from './create';
import { patternTopics } from './patterns';
import { shapeTopics } from './shape';

export const helpTopics = {
  ...basicTopics,
  ...patternTopics,
  ...createTopics,
  ...colorTopics,
  ...shapeTopics,
  ...arrangeTopics,
};

export type HelpTopicId = keyof typeof helpTopics;

const idsOf = (topics: Partial<typeof helpTopics>): HelpTopicId[] => Object.keys(topics) as HelpTopicId[];

export const helpStrings = {
  title: 'Help',
  subtitle: 'What would you like to do?',
  wayToEditor: 'For most of these, first open a design in My Designs.',
  withMenu: (menu: string) => `Help with ${menu}`,
  allTopics: 'All topics',
  close: 'Close Help',
  tip: 'Good to know',
  sections: [
    { id: 'basics', title: 'The basics', topicIds: idsOf(basicTopics) },
    { id: 'patterns', title: 'Patterns, gems and yardage', topicIds: idsOf(patternTopics) },
    { id: 'create', title: 'Create your own', topicIds: idsOf(createTopics) },
    { id: 'color', title: 'Color', topicIds: idsOf(colorTopics) },
    { id: 'shape', title: 'Shape', topicIds: idsOf(shapeTopics) },
    { id: 'arrange', title: 'Arrange', topicIds: idsOf(arrangeTopics) },
  ],
} as const;

export type HelpSectionId = (typeof helpStrings.sections)[number]['id'];
