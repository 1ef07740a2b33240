import { router } from 'expo-router';

/** Goes to Today when a link or an alert opened the screen and there is no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
