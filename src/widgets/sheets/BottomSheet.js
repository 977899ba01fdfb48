import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMaxLabelFontScale } from '../../hooks';
import { PAGE_MARGIN } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/IconTile';
import { Typography } from '../display/Typography';
import { SheetOverlay } from './SheetOverlay';

/**
 * A choice or confirmation at the bottom of the screen, hidden while its page is covered.
 *
 * The content is rendered in `SheetHost`, outside the page. So the state of a text input belongs
 * in a component inside the sheet, and one sheet cannot be a child of another.
 *
 * @param {object} props
 * @param {() => void} [props.onClose] Without it, only the sheet's own buttons close it.
 * @param {React.ReactNode} [props.footer] Buttons that stay in view while the content scrolls.
 * @param {boolean} [props.isScrollable] With `false`, the content has no margins and scrolls itself.
 */
export const BottomSheet = ({
  isOpen,
  onClose,
  title,
  icon,
  tone,
  footer,
  isScrollable = true,
  children,
}) => {
  const { t } = useTranslation();
  const isPageFocused = useIsFocused();
  const maxFontScale = useMaxLabelFontScale();

  const content = isScrollable ? (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
      {children}
    </ScrollView>
  ) : (
    children
  );

  return (
    <SheetOverlay isVisible={Boolean(isOpen) && isPageFocused} onClose={onClose} label={title}>
      <View style={[styles.section, styles.header]}>
        {icon ? <IconTile name={icon} tone={tone} /> : null}
        <Typography
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.title}
        >
          {title}
        </Typography>
        {onClose ? (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('actions.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        ) : null}
      </View>
      {children ? content : null}
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </SheetOverlay>
  );
};

const styles = StyleSheet.create({
  section: { gap: 12, paddingHorizontal: PAGE_MARGIN, paddingVertical: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { marginEnd: -12, marginVertical: -4 },
});
