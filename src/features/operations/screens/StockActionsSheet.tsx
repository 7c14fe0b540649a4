import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/shared';
import { useOutletScope } from '../../outlets';
import { ActionRow } from '../components/ActionRow';
import { useDraft } from '../hooks/useDraft';
import { DRAFT_KINDS } from '../utils/draftKinds';
import { getOutletRoute, type OutletTask } from '../utils/outletTasks';

const MENU_DRAFT_KINDS = ['stockIn', 'stockOut', 'stockTake'] as const;

export function StockActionsSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryValue: outletId, name } = useOutletScope();
  const openTask = (task: OutletTask) =>
    navigation.dispatch(StackActions.replace(...getOutletRoute(task, outletId)));

  return (
    <Sheet title={t('operations.menu.title')} subtitle={name}>
      {MENU_DRAFT_KINDS.map((kind) => (
        <DraftActionRow key={kind} kind={kind} outletId={outletId} onPress={() => openTask(kind)} />
      ))}
      <ActionRow
        {...DRAFT_KINDS.transfer}
        title={t('operations.transfers.title')}
        subtitle={t('operations.menu.transfers')}
        onPress={() => navigation.dispatch(StackActions.replace('Transfers', { outletId }))}
      />
      <ActionRow
        icon="cart"
        tone="warning"
        title={t('operations.reorder.title')}
        subtitle={t('operations.menu.reorder')}
        onPress={() => openTask('reorder')}
      />
    </Sheet>
  );
}

interface DraftActionRowProps {
  kind: (typeof MENU_DRAFT_KINDS)[number];
  outletId: string;
  onPress: () => void;
}

function DraftActionRow({ kind, outletId, onPress }: DraftActionRowProps) {
  const { t } = useTranslation();
  const { data: draft } = useDraft({ kind, outletId });
  return (
    <ActionRow
      {...DRAFT_KINDS[kind]}
      title={t(`operations.${kind}.title`)}
      subtitle={t(`operations.menu.${kind}`)}
      badge={draft?.lines.length ? t('operations.menu.draft') : undefined}
      onPress={onPress}
    />
  );
}
