import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { useState } from 'react';

import { IconButton } from '../ui/controls/IconButton';
import { ShareSheet } from './ShareSheet';

export function ShareButton({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share this day"
        onPress={() => setIsOpen(true)}
        testID="share-open"
      />
      {isOpen && <ShareSheet snapshot={snapshot} onClose={() => setIsOpen(false)} />}
    </>
  );
}
