import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, SkeletonRows } from '../../../components/feedback';
import { Sheet } from '../../../components/shared';
import type { MovementType } from '../../../services/api';
import { MovementForm } from '../components/MovementForm';
import { useItem, type ItemRouteParams } from '../hooks/useItem';

type Params = ItemRouteParams & { type: MovementType; editedWriteId?: string };

/** Stock In, Stock Out and Count stock. A refused stock-out can turn into a count. */
export function MovementSheet({ route: { params } }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const result = useItem(params);
  const [type, setType] = useState(params.type);

  if (!result.data) {
    return (
      <Sheet title={t(`stock.movement.title.${type}`)}>
        <QueryFallback query={result} skeleton={<SkeletonRows rowCount={2} />} />
      </Sheet>
    );
  }
  return (
    <MovementForm
      key={type}
      item={result.data}
      type={type}
      editedWriteId={type === params.type ? params.editedWriteId : undefined}
      onCount={() => setType('correction')}
    />
  );
}
