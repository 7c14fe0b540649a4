import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, QueryFallback, useToast } from '../../../components/feedback';
import { Button, CardList, DetailScreen, Row, RowValue, Text } from '../../../components/shared';
import { getToday } from '../../../hooks/useToday';
import { describeError } from '../../../i18n/describeError';
import type { ReorderLine } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { spacing } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import { useOutletNames } from '../../outlets';
import { formatQuantity, formatUnit, ItemThumbnail, useOutletItems } from '../../stock';
import { useReorderList } from '../hooks/useReorderList';
import { buildOrderMessage, describeDaysLeft, getSuggestedPacks } from '../utils/reorder';

export function ReorderListScreen({ route }: StaticScreenProps<{ outletId: string }>) {
  const { outletId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { exports } = useDevice();
  const outletName = useOutletNames()(outletId);
  const query = useReorderList(outletId);
  const lines = query.data ?? [];
  const { data: items } = useOutletItems(outletId);

  function shareOrder(): void {
    exports
      .shareText(buildOrderMessage(lines, outletName, getToday()))
      .catch((error: unknown) => toast.showError(describeError(error)));
  }

  function renderLine(line: ReorderLine) {
    const { itemId, name, unit, quantity, suggestedQuantity } = line;
    const packs = getSuggestedPacks(line);
    return (
      <Row
        title={name}
        subtitle={t('stock.movement.inStock', { quantity: formatQuantity(quantity, unit) })}
        leading={<ItemThumbnail item={items?.find(({ id }) => id === itemId) ?? line} />}
        trailing={
          <RowValue
            color="primary"
            value={formatInteger(packs?.count ?? suggestedQuantity)}
            caption={
              packs ? t('operations.reorder.packs', packs) : formatUnit(unit, suggestedQuantity)
            }
          />
        }
        onPress={() => navigation.navigate('ItemDetail', { itemId, outletId })}
      />
    );
  }

  return (
    <DetailScreen
      title={t('operations.reorder.title')}
      subtitle={outletName}
      footer={
        lines.length > 0 && (
          <Button
            icon="share-variant"
            label={t('operations.reorder.share')}
            onPress={shareOrder}
            style={styles.button}
          />
        )
      }
    >
      <CardList
        items={lines}
        getKey={(line) => line.itemId}
        getSectionTitle={describeDaysLeft}
        renderItem={renderLine}
        onRefresh={query.refetch}
        header={
          <Text variant="small" color="secondaryText" style={styles.explanation}>
            {t('operations.reorder.explanation')}
          </Text>
        }
        empty={
          query.data ? (
            <EmptyState
              icon="cart-check"
              tone="success"
              title={t('operations.reorder.empty.title')}
              hint={t('operations.reorder.empty.hint')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  button: { flex: 1 },
});
