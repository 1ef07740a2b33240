import { useStore } from 'zustand';

import { API_MODES } from '../../fakes/FakeNetwork';
import { ModePicker, PanelSection, type SectionProps } from '../PanelSection';

export function NetworkSection({ fakes: { network } }: SectionProps) {
  const { isOnline, apiMode } = useStore(network.state);
  return (
    <PanelSection
      title="Network"
      subtitle="A mode applies from the next request: pick another city or advance the clock."
    >
      <ModePicker
        name="network"
        modes={['online', 'offline']}
        value={isOnline ? 'online' : 'offline'}
        onChange={(mode) => network.state.setState({ isOnline: mode === 'online' })}
      />
      <ModePicker
        name="api"
        modes={API_MODES}
        value={apiMode}
        onChange={(mode) => network.state.setState({ apiMode: mode })}
      />
    </PanelSection>
  );
}
