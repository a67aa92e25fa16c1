/** A browser's tabs share one storage, and each hears of the others' writes. */
export function onOtherTabWrite(listener: (key: string, wasRemoved: boolean) => void): () => void {
  const hear = ({ key, newValue }: StorageEvent) => key && listener(key, newValue === null);
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
