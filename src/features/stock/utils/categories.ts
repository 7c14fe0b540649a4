import type { IconName, Option } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { Category } from '../../../services/api';
import type { Tone } from '../../../theme';

export const CATEGORY_APPEARANCES: Record<Category, { icon: IconName; tone: Tone }> = {
  beer: { icon: 'glass-mug-variant', tone: 'warning' },
  liquor: { icon: 'bottle-wine', tone: 'purple' },
  frozen_food: { icon: 'snowflake', tone: 'cyan' },
  snacks: { icon: 'cookie', tone: 'success' },
  drinks: { icon: 'bottle-soda-classic', tone: 'primary' },
};

export function getCategoryLabel(category: Category): string {
  return i18n.t(`stock.categories.${category}`);
}

export function getCategoryOptions(): Option<Category>[] {
  const categories = Object.keys(CATEGORY_APPEARANCES) as Category[];
  return categories.map((value) => ({ value, label: getCategoryLabel(value) }));
}
