import * as screens from './deferred-screens';

export type DeferredScreens = typeof screens;

/** One of the screens that a browser downloads later. A phone has them all from the start. */
export function deferred<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  return screens[name];
}
