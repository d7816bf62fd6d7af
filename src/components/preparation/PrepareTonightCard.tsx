import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PREPARATION_STRINGS } from '@/constants/strings/preparation';
import type { Cleanse } from '@/domain/cleanse';
import { useFoodPreferences } from '@/hooks/queries/useFoodPreferences';
import { useTonightsPreparationTasks } from '@/hooks/queries/usePreparation';

import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { PreparationTaskRow } from './PreparationTaskRow';

interface PrepareTonightCardProps {
  cleanse: Cleanse;
}

/** Renders nothing when tomorrow's meals need no soaking or freezing. */
export function PrepareTonightCard({ cleanse }: PrepareTonightCardProps): ReactElement | null {
  const tasks = useTonightsPreparationTasks(cleanse);
  const preferences = useFoodPreferences();
  if (!tasks?.length || !preferences) return null;

  const completedCount = tasks.filter((task) => task.isCompleted).length;
  return (
    <View>
      <SectionHeader
        title={PREPARATION_STRINGS.title}
        detail={PREPARATION_STRINGS.progress(completedCount, tasks.length)}
      />
      <RowGroup>
        {tasks.map((task) => (
          <PreparationTaskRow
            key={`${task.recipeId}/${task.ingredient.id}`}
            task={task}
            householdSize={preferences.householdSize}
          />
        ))}
      </RowGroup>
    </View>
  );
}
