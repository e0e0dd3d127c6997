import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { fromBrowserFile, type LocalFile } from './local-file';

type OnFiles = (files: LocalFile[]) => void;

function take(event: Event, transfer: DataTransfer | null, onFiles: OnFiles): void {
  if (!transfer?.files.length || event.defaultPrevented) return;
  event.preventDefault();
  onFiles(Array.from(transfer.files, fromBrowserFile));
}

function takePasted(event: ClipboardEvent, onFiles: OnFiles): void {
  // Office programs copy a picture of the text beside the text itself.
  const isRichText = ['text/plain', 'text/html'].every((type) =>
    event.clipboardData?.types.includes(type),
  );
  if (!isRichText) take(event, event.clipboardData, onFiles);
}

export function useDroppedFiles(onFiles: OnFiles): boolean {
  const inFront = useIsFocused();
  const [hovering, setHovering] = useState(false);

  useEffect(() => {
    if (!inFront) return;
    const listening = new AbortController();
    const { signal } = listening;
    function invite(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setHovering(true);
    }
    function onDragLeave({ relatedTarget }: DragEvent): void {
      if (!relatedTarget) setHovering(false);
    }
    function onDrop(event: DragEvent): void {
      setHovering(false);
      take(event, event.dataTransfer, onFiles);
    }
    window.addEventListener('dragover', invite, { signal });
    window.addEventListener('dragleave', onDragLeave, { signal });
    window.addEventListener('drop', onDrop, { signal });
    window.addEventListener('paste', (event) => takePasted(event, onFiles), { signal });
    return () => listening.abort();
  }, [inFront, onFiles]);

  return hovering;
}

export function usePastedFiles(onFiles: OnFiles, focused: boolean): void {
  useEffect(() => {
    if (!focused) return;
    const onPaste = (event: ClipboardEvent): void => takePasted(event, onFiles);
    document.addEventListener('paste', onPaste);
    return () => document.removeEventListener('paste', onPaste);
  }, [onFiles, focused]);
}
