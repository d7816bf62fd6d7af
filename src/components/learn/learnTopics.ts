import type { ColorToken } from '@/constants/tokens';
import type { ArticleSection } from '@/domain/article';

import type { IconName } from '../common/Icon';

export type LearnTopic = ArticleSection | 'equipment';

export const LEARN_TOPIC_ICONS: Record<LearnTopic, { icon: IconName; color: ColorToken }> = {
  essential: { icon: 'book', color: 'success' },
  living: { icon: 'heart', color: 'favourite' },
  detox: { icon: 'sparkles', color: 'success' },
  nutrients: { icon: 'nutrition', color: 'workout' },
  equipment: { icon: 'cube', color: 'water' },
};

export function getLearnTopicRoute(topic: LearnTopic): string {
  return `/topic/${topic}`;
}
