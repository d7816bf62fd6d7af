import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TAB_TITLES } from '@/constants/strings/common';
import { LEARN_STRINGS, LEARN_TOPIC_STRINGS } from '@/constants/strings/learn';

import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { PageHeader } from '../layout/PageHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { getLearnTopicRoute, LEARN_TOPIC_ICONS, type LearnTopic } from './learnTopics';
import { TopicCard } from './TopicCard';

const LISTED_TOPICS: LearnTopic[] = ['living', 'detox', 'nutrients', 'equipment'];

export function LearnScreen(): ReactElement {
  const { title, summary } = LEARN_TOPIC_STRINGS.essential;
  return (
    <Screen>
      <ScrollContent>
        <PageHeader overline={LEARN_STRINGS.overline} title={TAB_TITLES.learn} />
        <Touchable
          aria-label={[title, LEARN_STRINGS.startHere, summary].join(', ')}
          onPress={() => router.navigate(getLearnTopicRoute('essential'))}
        >
          <TopicCard
            topic="essential"
            overline={LEARN_STRINGS.startHere}
            title={title}
            description={summary}
          />
        </Touchable>
        <RowGroup>
          {LISTED_TOPICS.map((topic) => (
            <LinkRow
              key={topic}
              {...LEARN_TOPIC_ICONS[topic]}
              route={getLearnTopicRoute(topic)}
              title={LEARN_TOPIC_STRINGS[topic].title}
              subtitle={LEARN_TOPIC_STRINGS[topic].summary}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
