import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen, useMaxLabelFontScale } from '../../hooks';
import { PAGE_MARGIN } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Typography } from '../display/Typography';

/**
 * @param {object} props
 * @param {boolean} [props.isRoot] For a tab: a large title and no back button.
 * @param {React.ReactNode} [props.status] Chips at the page margin.
 * @param {React.ReactNode} [props.actions] Icon buttons at the edge.
 */
export const PageHeader = ({ title, subtitle, isRoot = false, status, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxFontScale = useMaxLabelFontScale();
  const rootVariant = useIsNarrowScreen() ? 'headline' : 'title';

  return (
    <View style={[styles.header, isRoot && styles.rootHeader, !actions && styles.endMargin]}>
      {isRoot ? null : (
        <IconButton
          icon="arrow-left"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <Typography
          role="heading"
          aria-level={1}
          variant={isRoot ? rootVariant : 'heading'}
          // A tab's title is large already, and shares its line with chips that grow with the text.
          allowFontScaling={!isRoot}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {status ? <View style={styles.status}>{status}</View> : null}
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
  rootHeader: { paddingStart: PAGE_MARGIN },
  endMargin: { paddingEnd: PAGE_MARGIN },
  titles: { flex: 1, minWidth: 116 },
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginStart: 4 },
});
