import type { ScreenState } from '../support/screenState';

export const LEARN_STATES: ScreenState[] = [
  { name: 'learn-index', scenario: 'day-1', path: '/learn' },
  { name: 'learn-essential', scenario: 'day-1', path: '/topic/essential' },
  { name: 'learn-living', scenario: 'day-1', path: '/topic/living' },
  { name: 'learn-detox', scenario: 'day-1', path: '/topic/detox' },
  { name: 'learn-nutrients', scenario: 'day-1', path: '/topic/nutrients' },
  { name: 'learn-equipment', scenario: 'day-1', path: '/topic/equipment' },
  { name: 'learn-article', scenario: 'day-1', path: '/article/what-the-cleanse-is' },
  { name: 'learn-article-nutrient', scenario: 'day-1', path: '/article/calcium' },
  { name: 'learn-article-unknown', scenario: 'day-1', path: '/article/unknown' },
];
