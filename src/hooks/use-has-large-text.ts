import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True when the system font scale leaves too little width for two columns of text. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
