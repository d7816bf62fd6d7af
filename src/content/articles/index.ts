import type { Article } from '@/domain/article';

import { detoxArticles } from './detoxTips';
import { essentialArticles } from './essentialInfo';
import { livingArticles } from './livingTips';

export const articles: Article[] = [...essentialArticles, ...livingArticles, ...detoxArticles];
