import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack, useReducedMotion } from '../../hooks';
import { PAGE_MARGIN, RADIUS, createStylesHook } from '../../theme';
import { ignoreDoubleTap } from '../controls/ignoreDoubleTap';
import { SheetHostContext } from './SheetHost';

const SLIDE_DURATION_MS = 220;
const SLIDE_DISTANCE = 240;

/** The backdrop, motion and dismissal of `BottomSheet`. */
export const SheetOverlay = ({ isVisible, onClose, label, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const registerOpenSheet = useContext(SheetHostContext);
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  // A closing sheet keeps its last content, although the caller has already cleared its data.
  const lastChildrenRef = useRef(children);
  useEffect(() => {
    if (isVisible) lastChildrenRef.current = children;
  });

  useEffect(() => {
    if (!isMounted) return undefined;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished) setIsMounted(isVisible);
    });
    return () => animation.stop();
  }, [isVisible, isMounted, isMotionReduced, progress]);

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isVisible, registerOpenSheet]);

  useAndroidBack(onClose, isVisible);

  if (!isMounted) return null;

  // A tap outside a text field means "hide the keyboard", and must not discard the typed text.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose?.());

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  return (
    <Portal>
      <Animated.View
        aria-hidden={!isVisible}
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          !isVisible && styles.closing,
          { opacity: progress },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={ignoreDoubleTap(handleBackdropPress)}
            style={[styles.fill, { minHeight: insets.top + 40 }]}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { paddingBottom: PAGE_MARGIN + insets.bottom, transform: [{ translateY }] },
            ]}
          >
            {isVisible ? children : lastChildrenRef.current}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
};

const useStyles = createStylesHook(colors => ({
  overlay: { backgroundColor: colors.backdrop, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: 12,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.SHEET,
    borderTopRightRadius: RADIUS.SHEET,
    backgroundColor: colors.surface,
  },
}));
