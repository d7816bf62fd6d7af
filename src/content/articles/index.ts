import type { Article } from '@/domain/article';

import { detoxArticles } from './detoxTips';
import { essentialArticles } from './essentialInfo';
import { livingArticles } from './livingTips';
import { nutrientArticles } from './nutrients';

export const articles: Article[] = [
  ...essentialArticles,
  ...livingArticles,
  ...detoxArticles,
  ...nutrientArticles,
];
