import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING } from '../../../constants/layout';
import { ENTRANCE_DURATION_MS } from '../../../constants/motion';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Row } from '../Row';
import { DiscardPrompt } from './DiscardPrompt';

export interface SheetHandle {
  /** Slides the sheet away, then calls `onClose`. */
  close: () => void;
}

interface SheetProps {
  title: string;
  /** The parent unmounts the sheet in response. */
  onClose: () => void;
  /** Makes every dismissal by the user ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
  ref?: Ref<SheetHandle>;
  testID?: string;
}

const ANIMATION = { duration: ENTRANCE_DURATION_MS };

/**
 * Open while mounted. The `Modal` moves screen-reader focus into it and handles Android back.
 * iOS presents one modal at a time, so swap a sheet's content rather than open a second sheet.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  children,
  ref,
  testID,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const closeSheet = () => sheetRef.current?.close();
  const requestClose = () => (hasUnsavedChanges ? setIsConfirmingDiscard(true) : closeSheet());
  useImperativeHandle(ref, () => ({ close: closeSheet }));

  // The library mounts this as a component, so a new identity would remount the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedChanges ? 0 : 'close'}
        onPress={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : undefined}
        style={[props.style, styles.backdrop]}
      />
    ),
    [hasUnsavedChanges, styles],
  );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top + SPACING.lg}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetGrip}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
            testID={testID}
          >
            <Row>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={requestClose} testID="sheet-close" />
            </Row>
            {isConfirmingDiscard && (
              <DiscardPrompt onDiscard={closeSheet} onKeep={() => setIsConfirmingDiscard(false)} />
            )}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own background and handle are announced as sliders, which they are not here.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetGrip() {
  return <View style={useStyles().grip} />;
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.none.fill,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
}));
