import { useWindowDimensions } from 'react-native';

/** Larger text in effect narrows the screen. Below this, a long word needs a line to itself. */
const CRAMPED_WIDTH = 230;

/** Whether decoration beside words has to give way to them. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_WIDTH;
}
