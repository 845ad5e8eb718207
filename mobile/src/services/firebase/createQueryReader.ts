import type { QuerySnapshot } from "firebase/firestore";

/**
 * Returns a function that reads each successive snapshot of one listener. It converts only the changed documents;
 * the others keep their objects, and an unchanged result keeps its array.
 */
export function createQueryReader<Item>(): (snapshot: QuerySnapshot) => Item[] {
  let items: Item[] = [];
  return (snapshot) => {
    const changes = snapshot.docChanges();
    if (changes.length > 0) items = [...items];
    for (const { type, oldIndex, newIndex, doc } of changes) {
      if (type !== "added") items.splice(oldIndex, 1);
      if (type !== "removed") items.splice(newIndex, 0, doc.data() as Item);
    }
    return items;
  };
}
