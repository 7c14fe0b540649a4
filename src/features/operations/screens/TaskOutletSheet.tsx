import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/shared';
import { useActiveOutlets } from '../../outlets';
import { ActionRow } from '../components/ActionRow';
import { getOutletRoute, type OutletTask } from '../utils/outletTasks';

export function TaskOutletSheet({ route }: StaticScreenProps<{ task: OutletTask }>) {
  const { task } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outlets = useActiveOutlets();

  return (
    <Sheet title={t('outlets.choose')} subtitle={t(`operations.${task}.title`)}>
      {outlets.map(({ id, name }) => (
        <ActionRow
          key={id}
          icon="storefront"
          tone="primary"
          title={name}
          onPress={() => navigation.dispatch(StackActions.replace(...getOutletRoute(task, id)))}
        />
      ))}
    </Sheet>
  );
}
