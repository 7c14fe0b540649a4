import type { StaticScreenProps } from '@react-navigation/native';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { ItemDetail } from '../components/ItemDetail';
import { ItemFallback } from '../components/ItemFallback';
import { useItem, type ItemRouteParams } from '../hooks/useItem';

export function ItemDetailScreen({ route }: StaticScreenProps<ItemRouteParams>) {
  const result = useItem(route.params);
  useRefetchOnFocus(result.queryKey);
  if (!result.data) return <ItemFallback result={result} />;
  return <ItemDetail item={result.data} refetchItem={result.refetch} />;
}
