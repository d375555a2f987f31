import { router } from 'expo-router';

/** Shows a tab, closing whatever lies over the tabs. */
export function goTo(tab: '/' | '/plan' | '/map' | '/saved' | '/calculator' | '/settings'): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}

/** A screen opened from a link has nothing behind it, and leads to Place. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
