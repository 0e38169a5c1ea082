import { useWindowDimensions } from 'react-native';

const GUTTER = 16;
const CARD_PADDING = 16;
const CARD_BORDER = 1;

/** Known before layout, so that a chart is drawn in the first frame. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING + CARD_BORDER);
}
