import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";

const PAGE_SIZE = 50;

type Props<Item> = {
  items: readonly Item[];
  initialCount: number;
  /** The first item to show when not all of them fit in `initialCount`. */
  startIndex?: number;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
};

/** Renders a window of `items` that grows on request, so that a 200-stop transport opens as fast as a small one. */
export default function PagedList<Item>({
  items,
  initialCount,
  startIndex = 0,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useTranslation("transports");
  const [earlierCount, setEarlierCount] = useState(0);
  const [laterCount, setLaterCount] = useState(0);
  const anchorIndex = Math.max(0, Math.min(startIndex, items.length - initialCount));
  const start = Math.max(0, anchorIndex - earlierCount);
  const end = anchorIndex + initialCount + laterCount;
  return (
    <>
      {start > 0 && (
        <Button
          variant="text"
          icon="chevron-up"
          label={t("paging.earlier", { remaining: start })}
          onPress={() => setEarlierCount(earlierCount + PAGE_SIZE)}
        />
      )}
      {items.slice(start, end).map((item) => renderItem(item))}
      {end < items.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t("paging.more", { remaining: items.length - end })}
          onPress={() => setLaterCount(laterCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
