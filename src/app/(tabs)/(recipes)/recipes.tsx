export { RecipesScreen as default } from '@/components/recipes/list/RecipesScreen';
