import { useQuery } from '@tanstack/react-query';

import { selectArticle } from '@/database/repositories/articleRepository';
import type { Article } from '@/domain/article';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function useArticle(articleId: string): Article | null | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'article', articleId),
    queryFn: () => selectArticle(database, articleId),
  }).data;
}
