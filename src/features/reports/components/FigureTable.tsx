import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowGroup, Text } from '../../../components/shared';
import { spacing, type ColorName } from '../../../theme';
import { formatFigure, weighColumns, type FigureName, type WeightedColumn } from '../utils/figures';

const MAX_INLINE_COLUMN_COUNT = 3;
/** In dp at the default font scale. */
const MIN_INLINE_WINDOW_WIDTH = 320;

const FIGURE_COLORS: Partial<Record<FigureName, ColorName>> = {
  inQuantity: 'success',
  outQuantity: 'danger',
};

/** Whether a row's figures fit beside its name. Otherwise the name is above them. */
function useIsInline(columnCount: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return columnCount <= MAX_INLINE_COLUMN_COUNT && width / fontScale >= MIN_INLINE_WINDOW_WIDTH;
}

interface HeadingProps {
  columns: WeightedColumn<FigureName>[];
  /** Shown only when the names are beside the figures. */
  nameHeading?: string;
}

export function FigureHeadings({ columns, nameHeading }: HeadingProps) {
  const { t } = useTranslation();
  const isInline = useIsInline(columns.length);
  return (
    <View aria-hidden style={[styles.row, styles.line]}>
      {isInline && (
        <Text variant="captionStrong" color="secondaryText" style={styles.inlineName}>
          {nameHeading}
        </Text>
      )}
      {columns.map(({ name: column, weight }) => (
        <Text
          key={column}
          variant="captionStrong"
          color="secondaryText"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.cell, { flex: weight }]}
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
  columns: WeightedColumn<Column>[];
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
  const isInline = useIsInline(columns.length);
  const cells = columns.map(({ name: column, weight }) => {
    const heading = t(`reports.columns.${column as FigureName}`);
    return { column, weight, heading, text: formatFigure(column, figures[column]) };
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
        {cells.map(({ column, weight, text }) => (
          <Text
            key={column}
            variant={isTotal || column === 'closingQuantity' ? 'label' : 'small'}
            color={figures[column] === 0 ? 'secondaryText' : (FIGURE_COLORS[column] ?? 'text')}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.cell, { flex: weight }]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface TableProps<Column extends FigureName> {
  nameHeading?: string;
  columns: readonly Column[];
  rows: (FigureRecord<Column> & { key: string })[];
  totals?: Record<NoInfer<Column>, number>;
}

/** A card of a bounded number of rows. A single row is its own total. */
export function FigureTable<Column extends FigureName>({
  columns: names,
  nameHeading,
  rows,
  totals,
}: TableProps<Column>) {
  const { t } = useTranslation();
  const records = [...rows.map((row) => row.figures), ...(totals ? [totals] : [])];
  const columns = weighColumns(names, records);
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
  // The gap keeps apart the figures that shrink to fill their cells.
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  inlineName: { flex: 5 },
  cell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
