import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { CardHeading } from './CardHeading';

interface PromptCardProps extends Pick<ComponentProps<typeof CardHeading>, 'icon' | 'title'> {
  message: string;
  /** The button's label. */
  action: string;
  onPress: () => void;
}

export function PromptCard({
  icon,
  title,
  message,
  action,
  onPress,
}: PromptCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CardHeading icon={icon} title={title} />
      <AppText color="textSecondary">{message}</AppText>
      <Button
        label={action}
        variant="secondary"
        size="medium"
        onPress={onPress}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  action: { marginTop: SPACING.sm },
});
