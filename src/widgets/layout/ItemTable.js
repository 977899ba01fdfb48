import { memo } from 'react';
import { FlatList, View } from 'react-native';

import { PAGE_MARGIN, RADIUS, createStylesHook } from '../../theme';
import { Typography } from '../display/Typography';

const getEpc = row => row.epc;

const TableRow = memo(({ row, renderRow, isFirst, isLast, isShaded, hasDivider }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        hasDivider && styles.dividedRow,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isShaded && styles.shadedRow,
      ]}
    >
      {renderRow(row)}
    </View>
  );
});

/**
 * The virtualized card that every long list uses. A row renders again only when `row` or
 * `renderRow` changes, so define `renderRow` outside the component or with `useCallback`.
 *
 * @param {object} props
 * @param {(row: object) => string} [props.getSectionTitle] Each change of title starts a new card.
 * @param {React.ReactElement} [props.header] Scrolls away above the card.
 * @param {React.ReactElement} [props.columnHeader] The shaded first row of the card.
 * @param {React.ReactElement} [props.emptyState] Replaces the card when there are no rows.
 */
export const ItemTable = ({
  rows,
  renderRow,
  getRowKey = getEpc,
  getSectionTitle,
  isStriped = false,
  header,
  columnHeader,
  emptyState,
  ...listProps
}) => {
  const styles = useStyles();

  const isBoundary = index =>
    index === 0 ||
    index === rows.length ||
    getSectionTitle?.(rows[index - 1]) !== getSectionTitle?.(rows[index]);

  const renderItem = ({ item, index }) => (
    <>
      {getSectionTitle && isBoundary(index) ? (
        <Typography
          role="heading"
          aria-level={2}
          variant="captionStrong"
          color="textMuted"
          style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
        >
          {getSectionTitle(item)}
        </Typography>
      ) : null}
      <TableRow
        row={item}
        renderRow={renderRow}
        isFirst={isBoundary(index) && !columnHeader}
        isLast={isBoundary(index + 1)}
        isShaded={isStriped && index % 2 === 1}
        hasDivider={!isStriped}
      />
    </>
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {columnHeader && rows.length > 0 ? (
            <View style={[styles.row, styles.firstRow, styles.columnHeader]}>{columnHeader}</View>
          ) : null}
        </>
      }
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      windowSize={3}
      maxToRenderPerBatch={5}
      updateCellsBatchingPeriod={20}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  // The list extends over the page margins, so that its scroll bar is at the screen's edge.
  list: { flex: 1, marginHorizontal: -PAGE_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
  header: { gap: 12, paddingTop: 1, paddingBottom: 12 },
  sectionTitle: { paddingBottom: 8 },
  laterSectionTitle: { paddingTop: 16 },
  columnHeader: { backgroundColor: colors.surfaceAlt },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dividedRow: { borderTopWidth: 1 },
  shadedRow: { backgroundColor: colors.background },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.CARD,
    borderTopRightRadius: RADIUS.CARD,
    overflow: 'hidden',
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.CARD,
    borderBottomRightRadius: RADIUS.CARD,
    overflow: 'hidden',
  },
}));
