import type { Clock } from '../clock';

export const deviceClock: Clock = { getCurrentTime: () => new Date() };
