import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import type { Article } from '@/domain/article';
import { useArticlePreviews } from '@/hooks/queries/useArticles';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { LEARN_TOPIC_ICONS } from './learnTopics';

interface NextArticleRowProps {
  article: Article;
}

/** Replaces the open article, so that Back leaves a series of articles in one step. */
export function NextArticleRow({ article }: NextArticleRowProps): ReactElement | null {
  const articles = useArticlePreviews(article.section);
  const nextArticle = articles?.[articles.findIndex(({ id }) => id === article.id) + 1];
  if (!nextArticle) return null;
  return (
    <RowGroup>
      <ListRow
        overline={LEARN_STRINGS.readNext}
        title={nextArticle.title}
        leading={<IconTile {...LEARN_TOPIC_ICONS[article.section]} />}
        onPress={() => router.replace(ROUTES.article(nextArticle.id))}
      />
    </RowGroup>
  );
}
