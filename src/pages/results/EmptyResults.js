import { useTranslation } from 'react-i18next';

import { CATEGORIES, CATEGORY, countCategories } from '../../domain/classification';
import { isWholeFile } from '../../domain/filter';
import { getTextContext } from '../../domain/tagEncoding';
import { useIsNarrowScreen, useSearch } from '../../hooks';
import { Button, CATEGORY_ICONS, EmptyState, IconTile, NoMatchState } from '../../widgets';
import { VIEW_MODE } from './useResultView';

// An empty Missing tab is good news, and an empty Matched tab is not.
const EMPTY_ICONS = {
  [CATEGORY.MATCHED]: { name: 'tag-off-outline' },
  [CATEGORY.MISSING]: { name: CATEGORY_ICONS.matched, tone: CATEGORY.MATCHED },
  [CATEGORY.EXTRA]: { name: CATEGORY_ICONS.extra, tone: CATEGORY.EXTRA },
  [CATEGORY.UNKNOWN]: { name: CATEGORY_ICONS.unknown, tone: CATEGORY.UNKNOWN },
  wholeFileExtra: { name: CATEGORY_ICONS.extra, tone: CATEGORY.EXTRA },
  refill: { name: CATEGORY_ICONS.matched, tone: CATEGORY.MATCHED },
  nothingExpected: { name: 'tag-off-outline' },
  scope: { name: 'filter-outline' },
};

/** A search with no match in the current view, which leads to the tabs that have one. */
const NoMatchInView = ({ results, query, isCompact, onOpenCategory }) => {
  const { t } = useTranslation('results');
  const { rows, isSearching } = useSearch(results, query);
  const counts = countCategories(isSearching ? [] : rows);
  const categories = CATEGORIES.filter(category => counts[category] > 0);
  if (categories.length === 0) return <NoMatchState query={query} isCompact={isCompact} />;

  return (
    <EmptyState isCompact={isCompact} icon="magnify" title={t('noMatchHere.title')}>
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

const getTextKey = ({ mode, category, scope }, filter) => {
  if (mode === VIEW_MODE.REFILL) return mode;
  if (mode !== VIEW_MODE.TAG) return 'nothingExpected';
  if (scope) return 'scope';
  return category === CATEGORY.EXTRA && isWholeFile(filter) ? 'wholeFileExtra' : category;
};

export const EmptyResults = ({ session, results, view, query, onOpenCategory }) => {
  const { t } = useTranslation('results');
  const isCompact = useIsNarrowScreen();

  if (query.trim()) {
    return (
      <NoMatchInView
        results={results}
        query={query}
        isCompact={isCompact}
        onOpenCategory={onOpenCategory}
      />
    );
  }

  const context = getTextContext(session);
  const key = getTextKey(view, session.filter);
  return (
    <EmptyState
      isCompact={isCompact}
      illustration={<IconTile {...EMPTY_ICONS[key]} size={48} />}
      title={t(`empty.${key}.title`, { context })}
      message={t(`empty.${key}.message`, { context })}
    />
  );
};
