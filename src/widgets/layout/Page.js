import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, createStylesHook } from '../../theme';

/**
 * The frame of every screen: safe areas, keyboard avoidance, margins and a gap between children.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.header] A `PageHeader`.
 * @param {React.ReactNode} [props.toolbar] Controls that are fixed above the `primaryAction`.
 * @param {React.ReactNode} [props.primaryAction] The button that is fixed at the bottom.
 * @param {React.ReactNode} [props.secondaryAction] A narrower button beside it.
 * @param {boolean} [props.isScrollable] Pass `false` when a child scrolls by itself.
 */
export const Page = ({
  header,
  toolbar,
  primaryAction,
  secondaryAction,
  isScrollable = true,
  contentStyle,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = primaryAction ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the content need not clear it a second time.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: toolbar ? 0 : PAGE_MARGIN + contentInset },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.content,
            styles.fixedContent,
            { paddingBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {toolbar}
      {primaryAction ? (
        <View style={[styles.footer, { paddingBottom: 12 + bottomInset }]}>
          <View style={styles.primaryAction}>{primaryAction}</View>
          {secondaryAction ? <View style={styles.secondaryAction}>{secondaryAction}</View> : null}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
  fixedContent: { flexShrink: 1, flexBasis: 0 },
  footer: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primaryAction: { flex: 1 },
  // As a row, it stretches its button to the height of a primary one whose label wraps.
  secondaryAction: { flexDirection: 'row', maxWidth: '48%' },
}));
