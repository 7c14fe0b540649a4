import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, CardList, Row, RowValue, Text } from '../../../components/shared';
import { spacing } from '../../../theme';
import { countRows, getDefaultOutcome, listResultRows } from '../utils/resultRows';
import type { ImportResult, RowOutcome } from '../utils/types';
import { OutcomeTiles } from './OutcomeTiles';

interface Props {
  result: ImportResult;
  isPreview: boolean;
  /** Drawn above the counts. */
  children: ReactNode;
}

export function ResultList({ result, isPreview, children }: Props) {
  const { t } = useTranslation();
  const [selectedOutcome, setSelectedOutcome] = useState<RowOutcome>();
  const outcome = selectedOutcome ?? getDefaultOutcome(result);
  const counts = countRows(result);
  const rows = listResultRows(result, outcome);
  const { ignoredHeadings } = result;

  function renderNote(text: string) {
    return (
      <Text variant="small" color="secondaryText" style={styles.note}>
        {text}
      </Text>
    );
  }

  return (
    <CardList
      items={rows}
      getKey={({ rowNumber }) => String(rowNumber)}
      renderItem={({ title, subtitle, amount }) => (
        <Row title={title} subtitle={subtitle} trailing={amount && <RowValue {...amount} />} />
      )}
      header={
        <View style={styles.header}>
          {children}
          {isPreview && ignoredHeadings.length > 0 && (
            <Banner
              tone="neutral"
              icon="table-column-remove"
              message={t('imports.ignoredHeadings', {
                count: ignoredHeadings.length,
                headings: ignoredHeadings.join(', '),
              })}
            />
          )}
          <OutcomeTiles
            counts={counts}
            isPreview={isPreview}
            value={outcome}
            onChange={setSelectedOutcome}
          />
        </View>
      }
      empty={renderNote(t(`imports.noRows.${outcome}`))}
      footer={
        rows.length < counts[outcome]
          ? renderNote(
              t('imports.firstRows', { listedCount: rows.length, totalCount: counts[outcome] }),
            )
          : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.md },
  note: { padding: spacing.lg, textAlign: 'center' },
});
