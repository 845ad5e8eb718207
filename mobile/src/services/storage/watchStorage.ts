/** On a phone only this process writes the storage, so `listener` is never called. */
export function watchStorage(_listener: (key: string) => void): () => void {
  return () => undefined;
}
