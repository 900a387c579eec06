import { COLORS, TYPE } from '../constants/theme';

export const HEADER_OPTIONS = {
  headerTitleStyle: TYPE.heading,
  headerTintColor: COLORS.title,
  headerBackButtonDisplayMode: 'minimal',
  headerBackAccessibilityLabel: 'Back',
  // Without it a screen on the web grows with its content, and its footer scrolls away.
  cardStyle: { flex: 1 },
};
