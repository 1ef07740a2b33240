import { WRITE_FAILURE_TEXT } from '../../format/journal/journal-text';
import type { AppContext } from '../app-context';
import { reportFailure, showSnackbar } from '../snackbar';
import type { Undo } from './write-journal';

export function offerUndo(app: AppContext, text: string, undo: Undo): void {
  const onPress = () =>
    void reportFailure(app, undo(), "Couldn't undo that. Your phone may be out of space.");
  showSnackbar(app, { text, action: { label: 'Undo', onPress } });
}

/** Shows `successText` with Undo, or the failure. Resolves to whether `write` succeeded. */
export function reportWrite(
  app: AppContext,
  write: Promise<Undo>,
  successText: string,
): Promise<boolean> {
  const operation = write.then((undo) => offerUndo(app, successText, undo));
  return reportFailure(app, operation, WRITE_FAILURE_TEXT);
}
