import { useRef, useState } from 'react';

import { useApp } from '../../hooks/use-app';
import { offerUndo } from '../../services/journal/undo-snackbar';
import type { Undo } from '../../services/journal/write-journal';
import type { SheetHandle } from '../ui/sheets/Sheet';

export type SheetWriteStatus = 'idle' | 'writing' | 'failed';

/** A successful write closes the sheet and offers Undo. A failed one keeps the form as typed. */
export function useSheetWrite() {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  const [status, setStatus] = useState<SheetWriteStatus>('idle');

  // After a success the status stays `writing`, so that the closing sheet takes no second press.
  async function runWrite(write: Promise<Undo>, successText: string) {
    setStatus('writing');
    try {
      offerUndo(app, successText, await write);
      sheetRef.current?.close();
    } catch (error) {
      console.warn('journal write failed', error);
      setStatus('failed');
    }
  }

  return { sheetRef, status, runWrite };
}
