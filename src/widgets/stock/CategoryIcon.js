import { CATEGORY } from '../../domain/classification';
import { Icon } from '../display/Icon';

export const CATEGORY_ICONS = {
  [CATEGORY.MATCHED]: 'check-circle',
  [CATEGORY.MISSING]: 'alert-circle',
  [CATEGORY.EXTRA]: 'swap-horizontal-circle',
  [CATEGORY.UNKNOWN]: 'help-circle',
};

/** Each category is also the name of its colour token. */
export const CategoryIcon = ({ category, size }) => (
  <Icon name={CATEGORY_ICONS[category]} size={size} color={category} />
);
