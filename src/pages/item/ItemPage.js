import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CATEGORY } from '../../domain/classification';
import { alignRowTime } from '../../domain/sessions';
import { getNotedCount } from '../../domain/tagNotes';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';
import { formatNoteReason, formatUnitCount } from '../../localization';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession, selectStockList } from '../../selectors/recordSelectors';
import { Banner, Button, ErrorBanner, Page, PageHeader } from '../../widgets';
import { NOTE_ICONS } from '../../widgets/results';
import { ItemFields } from './ItemFields';
import { ItemHistory } from './ItemHistory';
import { useItemHistory } from './useItemHistory';
import { useListedItem } from './useListedItem';

const NoteBanner = ({ note }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { reason, notedAt, notedBy, unitCount } = note;
  const units = unitCount && formatUnitCount(unitCount, t);

  return (
    <Banner
      testID="item-note"
      icon={NOTE_ICONS[reason]}
      title={formatNoteReason(note, t)}
      message={joinParts([units, formatDateTime(notedAt), notedBy])}
    />
  );
};

/** A note on a product is stored only in its session. */
const getProductNote = ({ session, entry } = {}) => {
  if (!entry?.row.gtin || getNotedCount(entry.row) === 0) return null;
  const { note } = entry.row;
  const notedAt = alignRowTime(session, note.notedAt);
  return { ...note, notedAt, unitCount: getNotedCount(entry.row) };
};

/**
 * Route parameters: `listId`, and `item`, a list item or a result, with `gtin` for a product. Results
 * adds its `sessionId`, and `isEditable` if Find can mark a missing item there as found.
 */
export const ItemPage = ({ route, navigation }) => {
  const { listId, item, sessionId, isEditable = false } = route.params;
  const { t } = useTranslation();
  const list = useSelector(state => selectStockList(state, listId));
  const session = useSelector(state => selectScanSession(state, sessionId));
  const itemEpc = item.gtin ?? item.epc;
  const listedItem = useListedItem(list, item);
  const history = useItemHistory({ listId, sessionId, itemEpc, itemRows: listedItem.itemRows });
  const note = listedItem.note ?? getProductNote(history.steps[0]);

  const findItem = () => {
    const row = history.steps.find(step => step.session.id === sessionId)?.entry?.row ?? item;
    if (isEditable && row.category === CATEGORY.MISSING) {
      navigation.navigate(ROUTE.FIND_ITEM, { sessionId, epc: itemEpc });
    } else {
      navigation.navigate(ROUTE.FIND_TAG, { item: { ...item, epc: itemEpc } });
    }
  };

  return (
    <Page
      header={<PageHeader title={item.stockCode} subtitle={list?.name ?? session?.listName} />}
      primaryAction={<Button icon="radar" label={t('find:title')} onPress={findItem} />}
    >
      <ItemFields
        item={item}
        productRows={listedItem.productRows}
        amountUnits={(session ?? list)?.amountUnits ?? {}}
      />
      <ErrorBanner
        error={listedItem.error}
        action={{ label: t('actions.retry'), onPress: listedItem.reload }}
      />
      {note ? <NoteBanner note={note} /> : null}
      <ItemHistory history={history} originId={sessionId} />
    </Page>
  );
};
