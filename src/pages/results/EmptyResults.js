import { useTranslation } from 'react-i18next';

import { CATEGORIES, CATEGORY, countCategories } from '../../domain/classification';
import { isWholeFile } from '../../domain/filter';
import { getTextContext } from '../../domain/tagEncoding';
import { useSearch } from '../../hooks';
import { Button, CATEGORY_ICONS, EmptyState, IconTile, NoMatchState } from '../../widgets';

// An empty Missing tab is good news, and an empty Matched tab is not.
const EMPTY_ICONS = {
  [CATEGORY.MATCHED]: { name: 'tag-off-outline' },
  [CATEGORY.MISSING]: { name: CATEGORY_ICONS.matched, tone: CATEGORY.MATCHED },
  [CATEGORY.EXTRA]: { name: CATEGORY_ICONS.extra, tone: CATEGORY.EXTRA },
  [CATEGORY.UNKNOWN]: { name: CATEGORY_ICONS.unknown, tone: CATEGORY.UNKNOWN },
};

/** A search with no match in the current view, which leads to the tabs that have one. */
const NoMatchInView = ({ results, query, onOpenCategory }) => {
  const { t } = useTranslation('results');
  const { rows, isSearching } = useSearch(results, query);
  const counts = countCategories(isSearching ? [] : rows);
  const categories = CATEGORIES.filter(category => counts[category] > 0);
  if (categories.length === 0) return <NoMatchState query={query} />;

  return (
    <EmptyState icon="magnify" title={t('noMatchHere.title')}>
      {categories.map(category => (
        <Button
          key={category}
          variant="secondary"
          label={t('noMatchHere.show', {
            value: counts[category],
            category: t(`common:category.${category}`),
          })}
          onPress={() => onOpenCategory(category)}
        />
      ))}
    </EmptyState>
  );
};

export const EmptyResults = ({ session, results, view, query, onOpenCategory }) => {
  const { t } = useTranslation('results');
  const { category, scope } = view;

  if (query.trim()) {
    return <NoMatchInView results={results} query={query} onOpenCategory={onOpenCategory} />;
  }
  if (scope) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('empty.scope.title')}
        message={t('empty.scope.message')}
      />
    );
  }

  const context = getTextContext(session);
  const key =
    category === CATEGORY.EXTRA && isWholeFile(session.filter) ? 'wholeFileExtra' : category;
  return (
    <EmptyState
      illustration={<IconTile {...EMPTY_ICONS[category]} size={48} />}
      title={t(`empty.${key}.title`, { context })}
      message={t(`empty.${key}.message`, { context })}
    />
  );
};
