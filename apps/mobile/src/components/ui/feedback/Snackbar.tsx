import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  GUTTER,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../../constants/layout';
import { useApp } from '../../../hooks/use-app';
import { createStylesHook } from '../../../hooks/use-theme';
import { hideSnackbar } from '../../../services/snackbar';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { Row } from '../Row';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_DURATION_WITH_ACTION_MS = 7000;

export function Snackbar() {
  const app = useApp();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useStore(app.stores.snackbar, (state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => hideSnackbar(app), durationMs);
    return () => clearTimeout(timer);
  }, [app, message]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md }]}>
      <Row gap="md" role="status" style={styles.snackbar} testID="snackbar">
        <AppText color="page" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="page"
            onPress={() => {
              hideSnackbar(app);
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
}));
