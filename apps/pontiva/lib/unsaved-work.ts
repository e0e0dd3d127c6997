import { Platform } from 'react-native';

const checks: (() => boolean)[] = [];

/** True while a reload would lose something. */
export const holdsUnsavedWork = (): boolean => checks.some((busy) => busy());

/** Has a browser ask before it closes or reloads the page, whenever `busy` says so. */
export function warnBeforeClosing(busy: () => boolean): void {
  checks.push(busy);
}

if (Platform.OS === 'web') {
  window.addEventListener('beforeunload', (event) => {
    if (holdsUnsavedWork()) event.preventDefault();
  });
}
