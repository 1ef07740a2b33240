import type { SnackbarMessage } from '../store/snackbar-store';
import type { AppContext } from './app-context';

export function showSnackbar(app: AppContext, message: SnackbarMessage): void {
  app.stores.snackbar.setState({ message });
}

export function hideSnackbar(app: AppContext): void {
  app.stores.snackbar.setState({ message: null });
}

/** Shows `failureText` when `operation` rejects. Resolves to whether `operation` succeeded. */
export async function reportFailure(
  app: AppContext,
  operation: Promise<unknown>,
  failureText: string,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    console.warn(failureText, error);
    showSnackbar(app, { text: failureText });
    return false;
  }
}
