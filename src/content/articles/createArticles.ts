import type { Article, ArticleSection } from '@/domain/article';

import { SOURCES, type SourceId } from './sources';

export interface ArticleDraft extends Omit<Article, 'section'> {
  sourceIds: SourceId[];
}

export function formatBulletList(items: string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Assigns `section` to each draft and appends its Sources list to `body`. */
export function createArticles(section: ArticleSection, drafts: ArticleDraft[]): Article[] {
  return drafts.map(({ sourceIds, body, ...fields }) => ({
    ...fields,
    section,
    body: `${body}\n\n### Sources\n\n${formatBulletList(sourceIds.map((id) => SOURCES[id]))}`,
  }));
}
