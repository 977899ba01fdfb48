import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '../../hooks';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, createStylesHook } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// The first clears a page's footer or the tab bar, and the second clears both.
const BOTTOM_OFFSET = 88;
const RAISED_BOTTOM_OFFSET = 152;

/** Shows the message of the latest `useToast` call above `children`. */
export const ToastProvider = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, options) => {
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = () => {
    setToast(null);
    toast.action.onPress();
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <View
          role="status"
          testID="toast"
          style={[
            styles.toast,
            !toast.action && styles.passive,
            { bottom: insets.bottom + (toast.isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET) },
          ]}
        >
          <Icon
            name={toast.isError ? 'alert-circle' : 'check-circle'}
            size={20}
            color={toast.isError ? 'panelAccent' : 'panelMatched'}
          />
          <Typography size={14} color="onPanel" style={styles.message}>
            {toast.message}
          </Typography>
          {toast.action ? (
            <Touchable onPress={runAction}>
              <Typography variant="bodyStrong" color="panelAccent" align="center">
                {toast.action.label}
              </Typography>
            </Touchable>
          ) : null}
        </View>
      ) : null}
    </ToastContext>
  );
};

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.CONTROL,
    borderWidth: 1,
    borderColor: colors.panelTrack,
    backgroundColor: colors.panel,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 8 },
}));
