import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowValue } from '../../../components/shared';
import type { StockReport } from '../../../services/api';
import { formatInteger } from '../../../utils/numbers';
import { CATEGORY_APPEARANCES, formatUnit, getCategoryLabel } from '../../stock';
import type { ReportQuery } from '../hooks/reportQueries';
import { selectMostMovedRows, STOCK_FIGURES } from '../utils/figures';
import { FigureTable } from './FigureTable';
import { OutReasonRow } from './OutReasonRow';
import { RowSection, Section } from './Section';
import { StockBalanceCard } from './StockBalanceCard';
import { TrendCard } from './TrendCard';

const PREVIEW_ROW_COUNT = 5;

export function StockReportView({ report, query }: { report: StockReport; query: ReportQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, totals, categories, outReasons, bestSellers } = report;
  const isPreview = rows.length > PREVIEW_ROW_COUNT;
  const seeAll = {
    label: t('reports.stock.seeAll', { count: rows.length }),
    onPress: () => navigation.navigate('ReportItems', query),
  };

  return (
    <>
      <TrendCard report={report} />
      <StockBalanceCard totals={totals} />
      <Section
        title={t(isPreview ? 'reports.stock.mostMoved' : 'reports.stock.byItem')}
        action={isPreview ? seeAll : undefined}
      >
        <FigureTable
          columns={STOCK_FIGURES}
          rows={selectMostMovedRows(rows, PREVIEW_ROW_COUNT).map((row) => ({
            key: row.productId,
            name: row.name,
            detail: formatUnit(row.unit, row.closingQuantity),
            figures: row,
          }))}
        />
      </Section>
      <RowSection title={t('reports.stock.bestSellers')}>
        {bestSellers.map(({ productId, name, category, unit, soldQuantity }, index) => (
          <Row
            key={productId}
            title={name}
            subtitle={getCategoryLabel(category)}
            leading={
              <IconTile
                content={{ text: String(index + 1) }}
                tone={CATEGORY_APPEARANCES[category].tone}
                size={36}
              />
            }
            trailing={
              <RowValue
                value={formatInteger(soldQuantity)}
                caption={formatUnit(unit, soldQuantity)}
              />
            }
          />
        ))}
      </RowSection>
      <Section title={t('reports.stock.byCategory')}>
        <FigureTable
          columns={STOCK_FIGURES}
          rows={categories.map((row) => ({
            key: row.category,
            name: getCategoryLabel(row.category),
            figures: row,
          }))}
          totals={totals}
        />
      </Section>
      <RowSection title={t('reports.stock.byReason')}>
        {outReasons.map((row) => (
          <OutReasonRow key={row.reason} {...row} totalOutQuantity={totals.outQuantity} />
        ))}
      </RowSection>
    </>
  );
}
