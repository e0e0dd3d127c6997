import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { askToDiscard } from './feedback';
import { warnBeforeClosing } from './unsaved-work';

let unsavedForms = 0;
warnBeforeClosing(() => unsavedForms > 0);

// The router follows a browser's Back button without consulting usePreventRemove.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const byButton = event.navigationType === 'traverse' && event.userInitiated;
  if (!byButton || !event.cancelable || unsavedForms === 0) return;
  event.preventDefault();
  leaveForms(() => globalThis.navigation.traverseTo(event.destination.key));
});

/** For a screen that is a form: going back, a menu choice and closing the tab all ask first. */
export function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => leaveForms(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (!unsaved) return;
    unsavedForms += 1;
    return () => void (unsavedForms -= 1);
  }, [unsaved]);
}

/** Goes at once, unless that would drop what somebody typed and they choose to stay. */
export function leaveForms(go: () => void): void {
  if (unsavedForms === 0) go();
  else void askToDiscard().then((agreed) => agreed && go());
}
