import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { formatPreferencesSummary } from '@/constants/strings/foodPreferences';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useOpenCleanse } from '@/hooks/queries/useCleanses';
import { useFoodPreferences } from '@/hooks/queries/useFoodPreferences';

import { LinkRow } from '../common/LinkRow';
import { AbandonRow } from './AbandonRow';
import { SettingsGroup } from './SettingsGroup';
import { StartDateRow } from './StartDateRow';

export function CleanseGroup(): ReactElement {
  const cleanse = useOpenCleanse();
  const preferences = useFoodPreferences();
  return (
    <SettingsGroup label={SETTINGS_STRINGS.groups.cleanse}>
      {cleanse && <StartDateRow cleanse={cleanse} />}
      <LinkRow
        route={ROUTES.foodPreferences}
        icon="nutrition"
        color="success"
        title={SETTINGS_STRINGS.foodPreferences}
        subtitle={preferences && formatPreferencesSummary(preferences)}
      />
      <LinkRow
        route={ROUTES.reminders}
        icon="notifications"
        color="workout"
        title={SETTINGS_STRINGS.reminders}
        subtitle={SETTINGS_STRINGS.remindersHint}
      />
      {cleanse && <AbandonRow isPlanned={cleanse.status === 'planned'} />}
    </SettingsGroup>
  );
}
