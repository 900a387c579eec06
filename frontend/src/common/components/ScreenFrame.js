import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, SPACE } from '../../constants/theme';
import { useInputInView } from '../hooks/useInputInView';
import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';

/**
 * Every screen's frame: the offline banner, scrolling content, and a `footer` for the main action
 * that stays above the keyboard and the home bar.
 *
 * @param scrolls false for content that scrolls by itself, such as a list
 */
export function ScreenFrame({ footer, scrolls = true, scrollRef, children }) {
  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  const inputInView = useInputInView(scroller);
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      <OfflineBanner />
      {scrolls ? (
        <ScrollView
          ref={scroller}
          {...inputInView}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={LAYOUT.fill}>{children}</View>
      )}
      <View style={[footer && styles.footer, { paddingBottom: bottom + (footer ? SPACE.md : 0) }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A whole screen that is waiting for a query. */
export function WaitingScreen({ query }) {
  return (
    <ScreenFrame>
      <QueryState query={query} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
