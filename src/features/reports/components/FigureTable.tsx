import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Text } from '../../../components/shared';
import { spacing, type ColorName } from '../../../theme';
import { formatFigure, type FigureName } from '../utils/figures';

/** Up to this many figures fit beside a row's name at 320 dp. With more, the name is above them. */
const MAX_INLINE_COLUMN_COUNT = 3;

const FIGURE_COLORS: Partial<Record<FigureName, ColorName>> = {
  inQuantity: 'success',
  outQuantity: 'danger',
};

interface HeadingProps {
  columns: readonly FigureName[];
  /** Shown only when the names are beside the figures. */
  nameHeading?: string;
}

export function FigureHeadings({ columns, nameHeading }: HeadingProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.row, styles.line]}>
      {columns.length <= MAX_INLINE_COLUMN_COUNT && (
        <Text variant="captionStrong" color="secondaryText" style={styles.inlineName}>
          {nameHeading}
        </Text>
      )}
      {columns.map((column) => (
        <Text
          key={column}
          variant="captionStrong"
          color="secondaryText"
          style={[styles.cell, column === 'spendSen' && styles.moneyCell]}
        >
          {t(`reports.shortColumns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

interface FigureRecord<Column extends FigureName> {
  name: string;
  detail?: string;
  figures: Record<NoInfer<Column>, number>;
}

interface RowProps<Column extends FigureName> extends FigureRecord<Column> {
  columns: readonly Column[];
  isTotal?: boolean;
}

export function FigureRow<Column extends FigureName>({
  columns,
  name,
  detail,
  figures,
  isTotal = false,
}: RowProps<Column>) {
  const { t } = useTranslation();
  const isInline = columns.length <= MAX_INLINE_COLUMN_COUNT;
  const cells = columns.map((column) => {
    const heading = t(`reports.columns.${column as FigureName}`);
    return { column, heading, text: formatFigure(column, figures[column]) };
  });
  const label = [name, ...cells.map(({ heading, text }) => `${heading} ${text}`)].join(', ');

  const nameText = (
    <Text variant="label" style={isInline && styles.inlineName}>
      {name}
      {detail ? <Text variant="caption" color="secondaryText">{`  ${detail}`}</Text> : null}
    </Text>
  );

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {!isInline && nameText}
      <View style={styles.line}>
        {isInline && nameText}
        {cells.map(({ column, text }) => (
          <Text
            key={column}
            variant={isTotal || column === 'closingQuantity' ? 'label' : 'small'}
            color={figures[column] === 0 ? 'secondaryText' : (FIGURE_COLORS[column] ?? 'text')}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.cell, column === 'spendSen' && styles.moneyCell]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TableProps<Column extends FigureName> extends HeadingProps {
  columns: readonly Column[];
  rows: (FigureRecord<Column> & { key: string })[];
  totals?: Record<NoInfer<Column>, number>;
}

/** A card of a bounded number of rows. A single row is its own total. */
export function FigureTable<Column extends FigureName>({
  columns,
  nameHeading,
  rows,
  totals,
}: TableProps<Column>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <FigureHeadings columns={columns} nameHeading={nameHeading} />
      {rows.map(({ key, ...row }) => (
        <FigureRow key={key} columns={columns} {...row} />
      ))}
      {totals && rows.length > 1 && (
        <FigureRow columns={columns} name={t('reports.total')} figures={totals} isTotal />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center' },
  inlineName: { flex: 1.3 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  moneyCell: { flex: 1.6 },
});
