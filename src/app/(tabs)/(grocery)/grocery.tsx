export { GroceryScreen as default } from '@/components/grocery/GroceryScreen';
