import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { use, useRef, useState } from 'react';
import { View, type ViewInstance } from 'react-native';

import { GUTTER, RADII } from '../../constants/layout';
import { useApp } from '../../hooks/use-app';
import { RootMetricsProvider } from '../../hooks/use-layout';
import { ColorSchemeProvider, createStylesHook } from '../../hooks/use-theme';
import { shareCard } from '../../services/share/share-card';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { Sheet } from '../ui/sheets/Sheet';
import { CARD_SIZE, ShareCard } from './ShareCard';

/** The preview leaves room for the sheet's title and button. */
const MAX_PREVIEW_HEIGHT_FRACTION = 0.55;

interface ShareSheetProps {
  snapshot: ConditionsSnapshot;
  onClose: () => void;
}

export function ShareSheet({ snapshot, onClose }: ShareSheetProps) {
  const app = useApp();
  const styles = useStyles();
  const { width, height } = use(RootMetricsProvider);
  const cardRef = useRef<ViewInstance>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function handleShare() {
    setStatus('sharing');
    try {
      await shareCard(app, cardRef, snapshot.localDate);
      setStatus('idle');
    } catch (error) {
      console.warn('sharing the card failed', error);
      setStatus('failed');
    }
  }

  const scale = Math.min(
    1,
    (width - 2 * GUTTER) / CARD_SIZE.width,
    (height * MAX_PREVIEW_HEIGHT_FRACTION) / CARD_SIZE.height,
  );
  const previewSize = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };
  return (
    <Sheet title="Share this day" onClose={onClose} testID="share-sheet">
      <View style={[styles.preview, previewSize]}>
        <View style={{ transform: [{ scale }] }}>
          <ColorSchemeProvider value="light">
            <ShareCard ref={cardRef} snapshot={snapshot} />
          </ColorSchemeProvider>
        </View>
      </View>
      {status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="veryHigh"
          text="Couldn't share the image. Please try again."
        />
      )}
      <Button
        label="Share image"
        icon="share-outline"
        isBusy={status === 'sharing'}
        onPress={() => void handleShare()}
        testID="share-image"
      />
      <AppText variant="secondary" isCentered>
        Your check-ins and notes are never on the card.
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
