import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ArticleListScreen } from '@/components/learn/ArticleListScreen';
import { EquipmentScreen } from '@/components/learn/EquipmentScreen';
import { ARTICLE_SECTIONS } from '@/domain/article';

export default function TopicRoute(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  if (topicId === 'equipment') return <EquipmentScreen />;
  const section = ARTICLE_SECTIONS.find((candidate) => candidate === topicId);
  return section ? <ArticleListScreen section={section} /> : <NotFoundScreen />;
}
