import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEARN_IMAGES } from '@/constants/learnImages';
import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LEARN_TOPIC_ICONS, type LearnTopic } from './learnTopics';

interface TopicCardProps {
  topic: LearnTopic;
  overline: string;
  title?: string;
  description: string;
}

export function TopicCard({ topic, overline, title, description }: TopicCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <Image
        source={LEARN_IMAGES[topic]}
        accessibilityLabel=""
        accessible={false}
        style={styles.image}
      />
      <View style={styles.text}>
        <AppText variant="overline" color={LEARN_TOPIC_ICONS[topic].color}>
          {overline}
        </AppText>
        {title !== undefined && <AppText variant="heading">{title}</AppText>}
        <AppText color="textSecondary">{description}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 900 / 420 },
  text: { gap: SPACING.xs, padding: SPACING.lg },
});
