import { TAB_TITLES } from './strings/common';

export const TABS = [
  { routeName: '(today)', title: TAB_TITLES.today, icon: 'sunny-outline', selectedIcon: 'sunny' },
  {
    routeName: '(recipes)',
    title: TAB_TITLES.recipes,
    icon: 'restaurant-outline',
    selectedIcon: 'restaurant',
  },
  {
    routeName: '(grocery)',
    title: TAB_TITLES.grocery,
    icon: 'basket-outline',
    selectedIcon: 'basket',
  },
  {
    routeName: '(progress)',
    title: TAB_TITLES.progress,
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  { routeName: '(learn)', title: TAB_TITLES.learn, icon: 'book-outline', selectedIcon: 'book' },
] as const;
