import { TimeButton } from '@catkin/mobile/src/components/settings/TimeButton';
import type { TimePickerProps } from '@catkin/mobile/src/platform/time-picker';
import { useState } from 'react';

import { TimeDialog } from '../time-picker/TimeDialog';

export function FakeTimePicker({ onChange, ...props }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TimeButton {...props} onPress={() => setIsOpen(true)} />
      {isOpen && <TimeDialog {...props} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
