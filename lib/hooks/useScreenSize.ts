import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;
const GUTTER = 16;
const CARD_PADDING = 16;
const CARD_BORDER = 1;

/** True on phones where a full-size picture would push the main action off the screen. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** True when a line holds little text, because the phone is narrow or the text is enlarged. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Known before layout, so that a card's content has its final size in the first frame. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING + CARD_BORDER);
}
