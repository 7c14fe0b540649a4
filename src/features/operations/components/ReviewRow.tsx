import { useTranslation } from 'react-i18next';

import { Icon, IconTile, Row, RowValue } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { ColorName } from '../../../theme';
import { formatInteger, formatSignedInteger } from '../../../utils/numbers';
import { formatUnit, ItemThumbnail } from '../../stock';
import type { ReviewLine } from '../hooks/useReviewLines';
import type { DraftKind } from '../utils/draft';

interface Props {
  kind: DraftKind;
  reviewLine: ReviewLine;
  onPress?: () => void;
}

export function ReviewRow({ kind, reviewLine, onPress }: Props) {
  const { line, item, effect, section } = reviewLine;
  const { t } = useTranslation();
  const figure = effect?.difference ?? line.quantity;
  const isUnavailable = section === 'problems' && !item;

  return (
    <Row
      title={item?.name ?? line.itemName}
      subtitle={
        isUnavailable ? t('operations.review.unavailable') : describeEffect(kind, reviewLine)
      }
      leading={
        item && section !== 'problems' ? (
          <ItemThumbnail item={item} />
        ) : (
          <IconTile content={{ icon: 'alert' }} tone="danger" />
        )
      }
      trailing={
        section === 'matching' ? (
          <Icon name="check-circle" color="success" />
        ) : (
          <RowValue
            value={effect ? formatSignedInteger(figure) : formatInteger(figure)}
            caption={item && formatUnit(item.unit, Math.abs(figure))}
            color={chooseColor(effect?.difference ?? 0)}
          />
        )
      }
      onPress={onPress}
    />
  );
}

function chooseColor(difference: number): ColorName {
  if (difference === 0) return 'text';
  return difference > 0 ? 'success' : 'danger';
}

function describeEffect(kind: DraftKind, { line, item, effect }: ReviewLine): string | undefined {
  if (!item || !effect) return undefined;
  const { difference, changeSinceCount, stockAfter } = effect;
  if (kind !== 'stockTake') {
    return stockAfter < 0
      ? i18n.t('errors.insufficient_stock', { available: item.quantity })
      : i18n.t('operations.review.stockChange', { before: item.quantity, after: stockAfter });
  }
  if (stockAfter < 0) return i18n.t('operations.review.countAgain');

  const comparison = i18n.t('operations.stockTake.comparison', {
    counted: line.quantity,
    expected: line.quantity - difference,
  });
  if (changeSinceCount === 0) return comparison;
  const change = i18n.t(`operations.stockTake.${changeSinceCount < 0 ? 'outSince' : 'inSince'}`, {
    count: Math.abs(changeSinceCount),
    stock: stockAfter,
  });
  return `${comparison}\n${change}`;
}
