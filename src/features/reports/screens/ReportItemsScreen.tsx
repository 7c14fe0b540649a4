import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { CardList, DetailScreen, SearchBox } from '../../../components/shared';
import { spacing } from '../../../theme';
import { formatPeriod } from '../../../utils/period';
import { joinDetails } from '../../../utils/text';
import { formatUnit, searchItems } from '../../stock';
import { FigureHeadings, FigureRow } from '../components/FigureTable';
import { useReportRefresh, type ReportQuery } from '../hooks/reportQueries';
import { useScopedReport } from '../hooks/useScopedReport';
import { STOCK_FIGURES, weighColumns } from '../utils/figures';

/** Every row of a stock report, under column headings that stay in view. */
export function ReportItemsScreen({ route: { params: query } }: StaticScreenProps<ReportQuery>) {
  const { t } = useTranslation();
  const { result, source } = useScopedReport(query);
  const refreshReports = useReportRefresh();
  const [searchText, setSearchText] = useState('');
  const allRows = result.data?.type === 'stock' ? result.data.rows : undefined;
  const columns = useMemo(() => weighColumns(STOCK_FIGURES, allRows ?? []), [allRows]);
  const rows = useMemo(() => searchItems(allRows ?? [], searchText), [allRows, searchText]);

  return (
    <DetailScreen
      title={t('reports.types.stock')}
      subtitle={joinDetails(formatPeriod(query.period, query.date), source?.outletName)}
      hero={
        <SearchBox
          placeholder={t('reports.stock.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <View style={styles.headings}>
        <FigureHeadings columns={columns} />
      </View>
      <CardList
        items={rows}
        getKey={(row) => row.productId}
        renderItem={(row) => (
          <FigureRow
            columns={columns}
            name={row.name}
            detail={formatUnit(row.unit, row.closingQuantity)}
            figures={row}
          />
        )}
        onRefresh={refreshReports}
        empty={
          allRows ? (
            <EmptyState
              icon="magnify"
              title={t('reports.stock.noMatch')}
              hint={t('reports.stock.noMatchHint')}
              action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
            />
          ) : (
            <QueryFallback query={result} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ headings: { paddingHorizontal: spacing.lg } });
