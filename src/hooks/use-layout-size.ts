import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 355;
const MIN_REGULAR_HEIGHT = 700;
const MIN_TWO_COLUMN_WIDTH = 280;

/** The window size divided by the system font scale. */
function useScaledSize(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

export function useIsNarrow(): boolean {
  return useScaledSize().width < MIN_REGULAR_WIDTH;
}

export function useIsShort(): boolean {
  return useScaledSize().height < MIN_REGULAR_HEIGHT;
}

/** True when the system font scale leaves too little width for two columns of text. */
export function useHasLargeText(): boolean {
  return useScaledSize().width < MIN_TWO_COLUMN_WIDTH;
}
