import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { askFirst } from './feedback';
import { warnBeforeClosing } from './unsaved-work';

let unsavedForms = 0;
warnBeforeClosing(() => unsavedForms > 0);

/** A press of the browser's Back or Forward that can still be stopped. */
export const isByHistoryButton = (event: NavigateEvent): boolean =>
  event.navigationType === 'traverse' && event.userInitiated && event.cancelable;

// The router follows a browser's Back button without consulting usePreventRemove.
globalThis.navigation?.addEventListener('navigate', (event) => {
  if (!isByHistoryButton(event) || unsavedForms === 0) return;
  event.preventDefault();
  leaveForms(() => globalThis.navigation.traverseTo(event.destination.key));
});

function goIfDiscarded(go: () => void): void {
  void askFirst({
    title: 'Discard your changes?',
    text: 'What you entered has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    destructive: true,
  }).then((agreed) => agreed && go());
}

function useCountedWhile(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    unsavedForms += 1;
    return () => void (unsavedForms -= 1);
  }, [unsaved]);
}

/** For a screen that is a form: going back, a menu choice and closing the tab all ask first. */
export function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => leaveForms(() => navigation.dispatch(data.action)));
  useCountedWhile(unsaved);
}

/** For a form in a sheet: the returned way to close it, a browser's Back and closing the tab all ask first. */
export function useAskBeforeClosing(unsaved: boolean, close: () => void): () => void {
  useCountedWhile(unsaved);
  return unsaved ? () => goIfDiscarded(close) : close;
}

/** Goes at once, unless that would drop what somebody typed and they choose to stay. */
export function leaveForms(go: () => void): void {
  if (unsavedForms === 0) go();
  else goIfDiscarded(go);
}
