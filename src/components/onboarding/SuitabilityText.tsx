import type { ReactElement } from 'react';

import { LINKED_ARTICLE_IDS } from '@/domain/article';
import { useArticle } from '@/hooks/queries/useArticles';

import { MarkdownText } from '../common/MarkdownText';

/** Who should not start, for use inside a sheet. */
export function SuitabilityText(): ReactElement | null {
  const article = useArticle(LINKED_ARTICLE_IDS.suitability);
  return article ? <MarkdownText markdown={article.body} areLinksDisabled /> : null;
}
