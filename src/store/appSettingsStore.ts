import { create } from 'zustand';

import { createDefaultSettings, type Settings } from '@/domain/settings';

/** Mirrors the settings row. It is set at launch and after each committed change. */
export const useAppSettingsStore = create<Settings>(() => createDefaultSettings('metric'));
