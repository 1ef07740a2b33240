import { useState } from 'react';

import { TextButton } from '../ui/controls/TextButton';
import { ExportSheet } from './ExportSheet';

export function ExportButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label="Export"
        icon="document-text-outline"
        onPress={() => setIsOpen(true)}
        testID="export-open"
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
