/** Calls `listener` with each key that another tab writes or removes. */
export function watchStorage(listener: (key: string) => void): () => void {
  const handleEvent = ({ key }: StorageEvent): void => {
    if (key !== null) listener(key);
  };
  window.addEventListener("storage", handleEvent);
  return () => window.removeEventListener("storage", handleEvent);
}
