import type { LocalFile } from './local-file';

/** Takes files that are dropped or pasted on the screen in front. True while one hovers. Phones have neither. */
export function useDroppedFiles(_onFiles: (files: LocalFile[]) => void): boolean {
  return false;
}

/** While a field is `focused`, takes pasted files ahead of `useDroppedFiles`. */
export function usePastedFiles(_onFiles: (files: LocalFile[]) => void, _focused: boolean): void {}
