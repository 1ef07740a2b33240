import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@catkin/core/dates';
import { Button } from '@catkin/mobile/src/components/ui/controls/Button';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { useApp } from '@catkin/mobile/src/hooks/use-app';
import { useNowMs, useTimezone } from '@catkin/mobile/src/hooks/use-time';
import { synchronizeApp } from '@catkin/mobile/src/services/lifecycle/synchronize-app';

import { PanelSection, type SectionProps } from '../PanelSection';

const STEPS = [
  { label: '+31 min', id: 'minutes', durationMs: 31 * MINUTE_MS },
  { label: '+3 h', id: 'hours', durationMs: 3 * HOUR_MS },
  { label: '+1 day', id: 'day', durationMs: DAY_MS },
];

export function ClockSection({ fakes: { clock } }: SectionProps) {
  const app = useApp();
  const nowMs = useNowMs();
  const timezone = useTimezone();

  function advanceClock(durationMs: number) {
    clock.advanceBy(durationMs);
    void synchronizeApp(app, 'foreground');
  }

  const time = `${getLocalDate(nowMs, timezone)} ${getLocalTime(nowMs, timezone)} in ${timezone}`;
  return (
    <PanelSection title="Clock" subtitle={`${time}. The servers keep their own time.`}>
      <Row canWrap>
        {STEPS.map(({ label, id, durationMs }) => (
          <Button
            key={id}
            label={label}
            variant="secondary"
            onPress={() => advanceClock(durationMs)}
            testID={`dev-clock-${id}`}
          />
        ))}
        <Button
          label="Reset"
          variant="plain"
          onPress={() => advanceClock(-clock.state.getState().offsetMs)}
        />
      </Row>
    </PanelSection>
  );
}
