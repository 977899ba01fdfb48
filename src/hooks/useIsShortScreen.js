import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** Returns whether a small screen or large text leaves too little height for large pictures. */
export const useIsShortScreen = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};
