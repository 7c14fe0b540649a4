import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Item } from '../../../services/api';

/** A stable handler, so that memoised rows do not render again. */
export function useOpenItem(): (item: Item) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id, outletId }) => navigation.navigate('ItemDetail', { itemId: id, outletId }),
    [navigation],
  );
}
