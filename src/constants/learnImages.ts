import type { ArticleSection } from '@/domain/article';

export const LEARN_IMAGES: Record<ArticleSection | 'equipment', number> = {
  essential: require('@assets/learn/essential.webp'),
  living: require('@assets/learn/living.webp'),
  detox: require('@assets/learn/detox.webp'),
  nutrients: require('@assets/learn/nutrients.webp'),
  equipment: require('@assets/learn/equipment.webp'),
};
