import { useEffect, useState } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';

import { ReducedMotionContext } from '../../hooks';
import { THEMES, ThemeContext } from '../../theme';

/**
 * Provides the colours and the reduce-motion setting, and styles the status bar.
 *
 * @param {{ themeSetting: 'system' | 'light' | 'dark' }} props
 */
export const ThemeProvider = ({ themeSetting, children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
};
