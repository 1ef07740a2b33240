import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '../../../constants/layout';
import { createStylesHook, useColors } from '../../../hooks/use-theme';

interface ScreenProps {
  children: ReactNode;
  /** False when a child, such as a FlashList, scrolls by itself. */
  isScrollable?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
}

/** The page: safe areas, gutters, scrolling and the gap between cards. */
export function Screen({ children, isScrollable = true, refresh, footer, testID }: ScreenProps) {
  const styles = useStyles();
  const { accent, card } = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = Boolean(use(BottomTabBarHeightContext));
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  const refreshControl = refresh && (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );

  return (
    <View style={[styles.page, safeArea]} testID={testID}>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.column, styles.scrollingContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent]}>{children}</View>
      )}
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.lg,
  },
  scrollingContent: { flexGrow: 1, paddingBottom: SPACING.xxl },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
