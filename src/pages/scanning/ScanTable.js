import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ItemTable, SectionHeader } from '../../widgets';
import { NoTagsCard } from './NoTagsCard';
import { RecentTagRow } from './RecentTagRow';

// Every row can be new on each update, so the table mounts little more than the visible ones.
const TABLE_WINDOW_SIZE = 2;
// Mounting more rows in one task would stall the screen as the first tags arrive.
const TABLE_BATCH_SIZE = 3;

const renderTag = result => <RecentTagRow {...result} />;
// Updating a mounted row costs less than mounting one for each new tag.
const getIndexKey = (row, index) => String(index);

/**
 * The scrolling part of Scan session: `header`, and then the last tags or else `view`.
 *
 * @param {object} props
 * @param {?{ title, rows, renderRow, emptyState }} props.view Replaces the last tags.
 * @param {?string} props.viewLabel Names the button that leads to that view, if there is one.
 */
export const ScanTable = ({ header, recentResults, view, viewLabel, onToggleView }) => {
  const { t } = useTranslation('scanning');
  // React renders deferred rows after the counters, in slices that a press can interrupt.
  const { rows, renderRow, emptyState } = useDeferredValue(
    view ?? { rows: recentResults, renderRow: renderTag, emptyState: <NoTagsCard /> }
  );

  return (
    <ItemTable
      rows={rows}
      renderRow={renderRow}
      getRowKey={getIndexKey}
      header={
        <>
          {header}
          <SectionHeader title={view?.title ?? t('recentTags.title')}>
            {viewLabel ? (
              <Button
                isCompact
                variant="text"
                label={view ? t('recentTags.show') : viewLabel}
                onPress={onToggleView}
              />
            ) : null}
          </SectionHeader>
        </>
      }
      emptyState={emptyState}
      windowSize={TABLE_WINDOW_SIZE}
      initialNumToRender={TABLE_BATCH_SIZE}
      maxToRenderPerBatch={TABLE_BATCH_SIZE}
    />
  );
};
