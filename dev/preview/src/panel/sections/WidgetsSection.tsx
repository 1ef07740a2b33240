import { FEELINGS } from '@catkin/core/journal';
import { AppText } from '@catkin/mobile/src/components/ui/AppText';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Button } from '@catkin/mobile/src/components/ui/controls/Button';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { formatCount } from '@catkin/mobile/src/format/text';
import { useApp } from '@catkin/mobile/src/hooks/use-app';
import { ColorSchemeProvider } from '@catkin/mobile/src/hooks/use-theme';
import { synchronizeApp } from '@catkin/mobile/src/services/lifecycle/synchronize-app';
import { use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PanelSection, type SectionProps } from '../PanelSection';
import { LargeWidgetPreview } from '../widgets/LargeWidgetPreview';
import { LockScreenPreview } from '../widgets/LockScreenPreview';
import { SmallWidgetPreview } from '../widgets/SmallWidgetPreview';

function SiriSection({ fakes: { voice } }: SectionProps) {
  const answer = useStore(voice.state, voice.getAnswer);
  return (
    <PanelSection title="Siri" subtitle="“What’s my Catkin grade?”">
      <AppText testID="dev-voice-answer">{answer ?? 'Siri asks to finish setting up.'}</AppText>
      <Row canWrap>
        {FEELINGS.map((feeling) => (
          <Button
            key={feeling}
            label={`“I feel ${feeling}”`}
            variant="secondary"
            isDisabled={answer === null}
            onPress={() => voice.checkIn(feeling)}
            testID={`dev-voice-${feeling}`}
          />
        ))}
      </Row>
    </PanelSection>
  );
}

export function WidgetsSection({ fakes }: SectionProps) {
  const { widgets } = fakes;
  const app = useApp();
  const scheme = use(ColorSchemeProvider);
  const content = useStore(widgets.state, widgets.getContent);
  const tapCount = useStore(widgets.state, (state) => state.queuedCheckIns.length);

  useEffect(() => {
    // Closing the panel stands for returning from the Home Screen to the app.
    return () => {
      const hasTaps = widgets.state.getState().queuedCheckIns.length > 0;
      if (hasTaps) void synchronizeApp(app, 'foreground');
    };
  }, [app, widgets]);

  const subtitle = `${formatCount(tapCount, 'tap')} queued. As on iOS, the app imports taps when you return to it.`;
  return (
    <>
      <PanelSection title="Widgets" subtitle={subtitle}>
        <Column gap="md" style={styles.widgets} testID="fixed-size-widgets">
          <Row gap="md" style={styles.pair}>
            <SmallWidgetPreview content={content} scheme="light" />
            <SmallWidgetPreview content={content} scheme="dark" />
          </Row>
          <LargeWidgetPreview content={content} scheme={scheme} onTap={widgets.tapFeeling} />
          <LockScreenPreview content={content} />
        </Column>
      </PanelSection>
      <SiriSection fakes={fakes} />
    </>
  );
}

const styles = StyleSheet.create({
  widgets: { maxWidth: 338 },
  pair: { alignItems: 'stretch' },
});
