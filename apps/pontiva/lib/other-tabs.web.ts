/** Calls `listener` when another tab changes a stored key that starts with `keyPrefix`. */
export function onOtherTabWrite(keyPrefix: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key?.startsWith(keyPrefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
