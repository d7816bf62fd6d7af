export { FoodPreferencesScreen as default } from '@/components/preferences/FoodPreferencesScreen';
