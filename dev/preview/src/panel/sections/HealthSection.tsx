import { Chip } from '@catkin/mobile/src/components/ui/controls/Chip';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { capitalize } from '@catkin/mobile/src/format/text';
import { useApp } from '@catkin/mobile/src/hooks/use-app';
import { synchronizeApp } from '@catkin/mobile/src/services/lifecycle/synchronize-app';
import { HEALTH_MODES } from '@catkin/mobile/test/FakeHealth';
import { useStore } from 'zustand';

import { PanelSection, type SectionProps } from '../PanelSection';

export function HealthSection({ fakes: { health } }: SectionProps) {
  const app = useApp();
  const selectedMode = useStore(health.state, (state) => state.mode);
  return (
    <PanelSection
      title="Health store"
      subtitle="Recent has three earlier days, Partial only sleep, and Missing needs an install."
    >
      <Row canWrap>
        {HEALTH_MODES.map((mode) => (
          <Chip
            key={mode}
            label={capitalize(mode)}
            isSelected={mode === selectedMode}
            onPress={() => {
              health.state.setState({ mode });
              void synchronizeApp(app, 'foreground');
            }}
            testID={`dev-health-${mode}`}
          />
        ))}
      </Row>
    </PanelSection>
  );
}
