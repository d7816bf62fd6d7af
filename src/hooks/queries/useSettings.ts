import { updateSettings } from '@/database/repositories/settingsRepository';
import type { Settings, UnitSystem } from '@/domain/settings';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { useWrite, type Write } from './useWrite';

export function useUnitSystem(): UnitSystem {
  return useAppSettingsStore((settings) => settings.unitSystem);
}

export function useUpdateSettings(): Write<Partial<Settings>> {
  return useWrite({
    write: (transaction, changes: Partial<Settings>) =>
      updateSettings(transaction, changes, useAppSettingsStore.getState()),
    changedRoots: [],
    onCommit: (settings) => useAppSettingsStore.setState(settings),
  });
}
