import type { Article } from '@/domain/article';

import { selectFirstRow, type SqlReader } from '../database';

export function selectArticle(reader: SqlReader, articleId: string): Promise<Article | null> {
  return selectFirstRow(
    reader,
    'SELECT id, section, title, summary, body FROM article WHERE id = ?',
    [articleId],
  );
}
