import { formatCount } from './common';

export const LEARN_TOPIC_STRINGS = {
  essential: {
    title: 'Essential info',
    summary: 'What it is, who it suits, how to stay well',
    introduction: 'Read these before day 1, and come back whenever you are unsure.',
  },
  living: {
    title: 'Healthy living tips',
    summary: 'Eating enough, moving, eating out',
    introduction: 'Small habits that make the four weeks easier. Take the ones that suit you.',
  },
  detox: {
    title: 'Detox tips',
    summary: 'What helps, and what is myth',
    introduction: 'What the evidence supports, what it does not, and what is best left alone.',
  },
  nutrients: {
    title: 'Essential nutrients',
    summary: 'Where to find them in raw food',
    introduction: 'What each one does, where to find it, and which ones raw food cannot supply.',
  },
  equipment: {
    title: 'Recommended equipment & products',
    summary: 'What you need, and what can wait',
    introduction: 'Start with the essentials. You may own most of them already.',
  },
};

export const LEARN_STRINGS = {
  overline: 'The know-how',
  startHere: 'Start here',
  readNext: 'Read next',
  /** The Markdown heading that starts an article's list of sources. */
  sourcesHeading: 'Sources',
  /** The topic's full title would fill three lines of a small phone's fixed header. */
  equipmentHeader: 'Equipment',
  essential: 'Essential',
  optional: 'Optional',
  articleCount: (articleCount: number) => formatCount(articleCount, 'short read'),
  equipmentCount: (essentialCount: number, optionalCount: number) =>
    `${essentialCount} essential · ${optionalCount} optional`,
};
