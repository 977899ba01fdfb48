import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 240;

/** Returns a number that eases towards `target`. It re-renders each frame: use it in a leaf. */
export const useEasedValue = target => {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    if (isMotionReduced || valueRef.current === target) return undefined;

    const animatedValue = new Animated.Value(valueRef.current);
    animatedValue.addListener(frame => {
      valueRef.current = frame.value;
      setValue(frame.value);
    });
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
      // An interaction handle would delay the rendering of list rows while values keep changing.
      isInteraction: false,
    });
    animation.start();
    return () => animation.stop();
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
};
