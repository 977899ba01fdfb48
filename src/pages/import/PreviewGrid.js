import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks';
import { getCellText } from '../../importer';
import { createStylesHook, PAGE_MARGIN } from '../../theme';
import { Card, SectionHeader, Typography } from '../../widgets';

const PREVIEW_ROW_COUNT = 20;
const PREVIEW_COLUMN_COUNT = 30;
const MAX_CHARACTER_COUNT = 25;
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 8;

const GridRow = ({ texts, widths, isHeader = false, style }) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {texts.map((text, index) => (
        <Typography
          // eslint-disable-next-line react/no-array-index-key -- Its position identifies a cell.
          key={index}
          variant={isHeader ? 'captionStrong' : 'caption'}
          color={isHeader || index === 0 ? 'textMuted' : 'text'}
          align={index === 0 ? 'right' : undefined}
          numberOfLines={1}
          style={[styles.cell, { width: widths[index] }]}
        >
          {text}
        </Typography>
      ))}
    </View>
  );
};

/** The top of `table`, with the row numbers of the source. */
export const PreviewGrid = ({ table }) => {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormatters();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const styles = useStyles();

  const columns = table.columns.slice(0, PREVIEW_COLUMN_COUNT);
  const hiddenColumnCount = table.columns.length - columns.length;
  const headerTexts = ['', ...columns.map(column => column.header)];
  const rowTexts = table.rows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ rowNumber, cells }) => [
      formatNumber(rowNumber),
      ...columns.map(column => getCellText(cells[column.index])),
    ]);
  const widths = headerTexts.map((header, index) => {
    const characterCount = Math.max(header.length, ...rowTexts.map(texts => texts[index].length));
    const textWidth = (Math.min(characterCount, MAX_CHARACTER_COUNT) + 0.5) * CHARACTER_WIDTH;
    return textWidth * fontScale + 2 * CELL_PADDING;
  });
  const isOverflowing = widths.reduce((sum, width) => sum + width) > windowWidth - 2 * PAGE_MARGIN;

  return (
    <>
      <SectionHeader title={t('preview.firstRows', { count: rowTexts.length })}>
        {isOverflowing ? (
          <Typography variant="caption" color="textMuted">
            {t('preview.swipeHint')}
          </Typography>
        ) : null}
      </SectionHeader>
      <Card hasRows>
        <ScrollView horizontal contentContainerStyle={styles.grid}>
          <GridRow isHeader texts={headerTexts} widths={widths} style={styles.headerRow} />
          {rowTexts.map((texts, index) => (
            <GridRow
              key={texts[0]}
              texts={texts}
              widths={widths}
              style={index % 2 === 1 ? styles.shadedRow : null}
            />
          ))}
        </ScrollView>
      </Card>
      {hiddenColumnCount > 0 ? (
        <Typography variant="caption" color="textMuted">
          {t('preview.hiddenColumns', { count: hiddenColumnCount })}
        </Typography>
      ) : null}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 36 },
  headerRow: { backgroundColor: colors.surfaceAlt },
  shadedRow: { backgroundColor: colors.background },
  cell: { paddingHorizontal: CELL_PADDING },
}));
