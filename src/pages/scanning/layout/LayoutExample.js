import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { encodeAscii, PAD_SIDE, parseHexDigits } from '../../../domain/tagLayout';
import { FONT } from '../../../theme';
import { Card, Span, Typography } from '../../../widgets';

const GROUP_LENGTH = 4;
// The width of a 24-digit EPC at a font scale of 1.
const EPC_WIDTH = 200;

/** `digits` in groups of four, with the part between `startIndex` and `endIndex` in bold. */
const MarkedDigits = ({ digits, startIndex = 0, endIndex = digits.length }) => {
  const formatPart = (from, to) =>
    digits
      .slice(from, to)
      .replace(/./g, (digit, offset) => ((from + offset + 1) % GROUP_LENGTH ? digit : `${digit} `));
  return (
    <Typography variant="mono" color="textMuted">
      {formatPart(0, startIndex)}
      <Span fontFamily={FONT.MONO_BOLD}>{formatPart(startIndex, endIndex)}</Span>
      {formatPart(endIndex, digits.length)}
    </Typography>
  );
};

const ExampleRow = ({ label, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Typography>
      <View style={[styles.value, { flexBasis: EPC_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
};

/** Returns where `epc` has `digits`. A tag that is shorter than they are is marked whole. */
const findRange = (epc, digits, { padSide, prefix }) => {
  const startIndex =
    padSide === PAD_SIDE.LEFT ? epc.lastIndexOf(digits) : epc.indexOf(digits, prefix.length);
  return startIndex === -1 ? {} : { startIndex, endIndex: startIndex + digits.length };
};

/** One value of the file above its tag, with what they share in bold. */
export const LayoutExample = ({ example: { sourceTag, epc }, tagLayout }) => {
  const { t } = useTranslation('layout');
  const digits = tagLayout.isAscii ? null : parseHexDigits(sourceTag);

  return (
    <Card hasRows>
      <ExampleRow label={t('example.file')}>
        {digits && digits.length % GROUP_LENGTH === 0 ? (
          <MarkedDigits digits={digits} startIndex={tagLayout.hasPcWord ? GROUP_LENGTH : 0} />
        ) : (
          <Typography variant="mono">
            <Span fontFamily={FONT.MONO_BOLD}>{sourceTag}</Span>
          </Typography>
        )}
      </ExampleRow>
      <ExampleRow label={t('example.tag')}>
        <MarkedDigits
          digits={epc}
          {...findRange(epc, digits ?? encodeAscii(sourceTag), tagLayout)}
        />
        {tagLayout.isAscii ? (
          <Typography variant="caption" color="textMuted">
            {t('example.text', { text: sourceTag })}
          </Typography>
        ) : null}
      </ExampleRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  // On a narrow screen, the value moves below its label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  label: { minWidth: 84 },
  value: { flexGrow: 1, flexShrink: 1 },
});
