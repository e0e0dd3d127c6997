import { Platform } from 'react-native';

/** Has a browser ask before it closes or reloads the page, whenever `busy` says so. */
export function warnBeforeClosing(busy: () => boolean): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('beforeunload', (event) => {
    if (busy()) event.preventDefault();
  });
}
