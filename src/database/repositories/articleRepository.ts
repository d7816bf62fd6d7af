import type { Article, ArticleSection } from '@/domain/article';

import { selectFirstRow, type SqlReader } from '../database';

export type ArticlePreview = Pick<Article, 'id' | 'title' | 'summary'>;

export function selectArticle(reader: SqlReader, articleId: string): Promise<Article | null> {
  return selectFirstRow(
    reader,
    'SELECT id, section, title, summary, body FROM article WHERE id = ?',
    [articleId],
  );
}

/** In reading order. */
export function selectArticlePreviews(
  reader: SqlReader,
  section: ArticleSection,
): Promise<ArticlePreview[]> {
  return reader.selectRows(
    'SELECT id, title, summary FROM article WHERE section = ? ORDER BY position',
    [section],
  );
}
