import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { fromBrowserFile, type LocalFile } from './local-file';

export function useDroppedFiles(onFiles: (files: LocalFile[]) => void): boolean {
  const inFront = useIsFocused();
  const [hovering, setHovering] = useState(false);

  useEffect(() => {
    if (!inFront) return;
    const listening = new AbortController();
    const { signal } = listening;
    function take(event: Event, transfer: DataTransfer | null): void {
      setHovering(false);
      if (!transfer?.files.length || event.defaultPrevented) return;
      event.preventDefault();
      onFiles(Array.from(transfer.files, fromBrowserFile));
    }
    function invite(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setHovering(true);
    }
    window.addEventListener('dragover', invite, { signal });
    window.addEventListener('dragleave', () => setHovering(false), { signal });
    window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
    window.addEventListener('paste', (event) => take(event, event.clipboardData), { signal });
    return () => listening.abort();
  }, [inFront, onFiles]);

  return hovering;
}
