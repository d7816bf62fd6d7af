import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { LEARN_STRINGS, LEARN_TOPIC_STRINGS } from '@/constants/strings/learn';
import type { ArticleSection } from '@/domain/article';
import { useArticlePreviews } from '@/hooks/queries/useArticles';

import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { TopicCard } from './TopicCard';

interface ArticleListScreenProps {
  section: ArticleSection;
}

export function ArticleListScreen({ section }: ArticleListScreenProps): ReactElement {
  const articles = useArticlePreviews(section);
  const { title, introduction } = LEARN_TOPIC_STRINGS[section];
  return (
    <Screen header={<BackHeader title={title} />}>
      {articles && (
        <ScrollContent>
          <TopicCard
            topic={section}
            overline={LEARN_STRINGS.articleCount(articles.length)}
            description={introduction}
          />
          <RowGroup>
            {articles.map((article) => (
              <ListRow
                key={article.id}
                title={article.title}
                subtitle={article.summary}
                onPress={() => router.navigate(ROUTES.article(article.id))}
              />
            ))}
          </RowGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}
