import { useQuery } from '@tanstack/react-query';

import {
  selectArticle,
  selectArticlePreviews,
  type ArticlePreview,
} from '@/database/repositories/articleRepository';
import type { Article, ArticleSection } from '@/domain/article';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function useArticle(articleId: string): Article | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'article', articleId),
    queryFn: () => selectArticle(database, articleId),
  }).data;
}

export function useArticlePreviews(section: ArticleSection): ArticlePreview[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'articlePreviews', section),
    queryFn: () => selectArticlePreviews(database, section),
  }).data;
}
