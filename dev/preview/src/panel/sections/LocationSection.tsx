import { useStore } from 'zustand';

import { LOCATION_MODES } from '../../fakes/FakeLocation';
import { ModePicker, PanelSection, type SectionProps } from '../PanelSection';

export function LocationSection({ fakes: { location } }: SectionProps) {
  const mode = useStore(location.state, (state) => state.mode);
  return (
    <PanelSection title="Location permission">
      <ModePicker
        name="location"
        modes={LOCATION_MODES}
        value={mode}
        onChange={(selected) => location.state.setState({ mode: selected })}
      />
    </PanelSection>
  );
}
