import { Card } from '@catkin/mobile/src/components/ui/Card';
import { CardHeader } from '@catkin/mobile/src/components/ui/CardHeader';
import { SegmentedControl } from '@catkin/mobile/src/components/ui/controls/SegmentedControl';
import { capitalize } from '@catkin/mobile/src/format/text';
import type { ReactNode } from 'react';

import type { Fakes } from '../fakes/create-fakes';

export interface SectionProps {
  fakes: Fakes;
}

export function PanelSection({
  children,
  ...header
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}) {
  return (
    <Card>
      <CardHeader {...header} />
      {children}
    </Card>
  );
}

interface ModePickerProps<Mode extends string> {
  /** Each mode gets the test ID `dev-<name>-<mode>`. */
  name: string;
  modes: readonly Mode[];
  value: Mode;
  onChange: (mode: Mode) => void;
}

export function ModePicker<Mode extends string>({ name, modes, ...props }: ModePickerProps<Mode>) {
  const options = modes.map((mode) => ({ value: mode, label: capitalize(mode) }));
  return <SegmentedControl label={name} options={options} testID={`dev-${name}`} {...props} />;
}
