import { useRef } from 'react';

// Enough to show the field's hint or error as well.
const MARGIN = 48;

/**
 * Props for a ScrollView that keep the focused input in view when the keyboard makes it shorter,
 * which iOS does not do by itself.
 */
export function useInputInView(scroller) {
  const focused = useRef(null);
  const scrolled = useRef(0);

  function handleLayout({ nativeEvent: { layout } }) {
    if (!scroller.current || !focused.current) return;
    focused.current.measureLayout(scroller.current.getInnerViewRef(), (x, top, width, height) => {
      const y = top + height + MARGIN - layout.height;
      if (layout.height > 0 && y > scrolled.current) scroller.current?.scrollTo({ y });
    });
  }

  return {
    onLayout: handleLayout,
    onFocus: ({ target }) => (focused.current = target.measureLayout ? target : null),
    onBlur: () => (focused.current = null),
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    scrollEventThrottle: 100,
  };
}
