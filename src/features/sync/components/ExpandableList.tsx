import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/shared';

const PAGE_SIZE = 20;

interface Props<Item> {
  items: Item[];
  initialCount: number;
  /** The element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** Draws the first few items of a list that cannot be virtualised, and more on request. */
export function ExpandableList<Item>({ items, initialCount, renderItem }: Props<Item>) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
