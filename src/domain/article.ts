export const ARTICLE_SECTIONS = ['essential', 'living', 'detox', 'nutrients'] as const;
export type ArticleSection = (typeof ARTICLE_SECTIONS)[number];

export interface Article {
  id: string;
  section: ArticleSection;
  title: string;
  /** One sentence, shown under the title in a list. */
  summary: string;
  /** Markdown. A link to `recipe:ID` opens that recipe, and one to `article:ID` that article. */
  body: string;
}

/** Articles that screens outside Learn link to. */
export const LINKED_ARTICLE_IDS = {
  suitability: 'who-should-not-start',
  seekCare: 'when-to-stop',
  weekBefore: 'the-week-before',
  comingOff: 'coming-off-the-cleanse',
} as const;
