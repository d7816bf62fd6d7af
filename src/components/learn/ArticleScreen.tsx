import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEARN_TOPIC_STRINGS } from '@/constants/strings/learn';
import { SPACING } from '@/constants/tokens';
import { useArticle } from '@/hooks/queries/useArticles';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MarkdownText } from '../common/MarkdownText';
import { BackHeader } from '../layout/BackHeader';
import { NotFoundScreen } from '../layout/NotFoundScreen';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { NextArticleRow } from './NextArticleRow';

interface ArticleScreenProps {
  articleId: string;
}

export function ArticleScreen({ articleId }: ArticleScreenProps): ReactElement {
  const article = useArticle(articleId);
  if (article === null) return <NotFoundScreen />;
  return (
    <Screen
      header={<BackHeader subtitle={article && LEARN_TOPIC_STRINGS[article.section].title} />}
    >
      {article && (
        // Focusable for a hardware keyboard: the last article of a section may have no control.
        <ScrollContent tabIndex={0}>
          <View style={styles.titles}>
            <AppText role="heading" variant="largeTitle">
              {article.title}
            </AppText>
            <AppText variant="article" color="textSecondary">
              {article.summary}
            </AppText>
          </View>
          <Card style={styles.body}>
            <MarkdownText markdown={article.body} />
          </Card>
          <NextArticleRow article={article} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  body: { padding: SPACING.xl },
});
