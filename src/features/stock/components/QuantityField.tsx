import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepperField } from '../../../components/forms';
import { Text, Touchable } from '../../../components/shared';
import { spacing } from '../../../theme';
import { parseWholeNumber } from '../../../utils/numbers';
import { convertPacksToUnits, convertUnitsToPacks, type PackEntry } from '../utils/packs';
import { formatQuantity, formatUnit } from '../utils/units';

interface Props extends ComponentProps<typeof StepperField> {
  unit: string;
  packSize: number | null;
}

const PLURAL_COUNT = 2;

/** A quantity typed in units, or in packs and loose units. `value` is always the text of the units. */
export function QuantityField({ unit, packSize, ...props }: Props) {
  const { t } = useTranslation();
  const [lastEntry, setLastEntry] = useState<PackEntry | null>(null);
  const { value, onChange } = props;
  const [initialValue] = useState(value);
  const hasPacks = packSize !== null && packSize > 1;
  // A change of `value` or `packSize` from outside returns the field to units.
  const entry =
    hasPacks && lastEntry && convertPacksToUnits(lastEntry, packSize) === value ? lastEntry : null;
  const pluralUnit = formatUnit(unit, PLURAL_COUNT);
  const total = parseWholeNumber(value);

  function changeEntry(nextEntry: PackEntry): void {
    setLastEntry(nextEntry);
    onChange(convertPacksToUnits(nextEntry, packSize ?? 1));
  }

  /** A number that was just typed, or the default of 1, counts packs. A saved one keeps its total. */
  function switchToPacks(): void {
    const isSavedTotal = value === initialValue && total !== null && total > 1;
    changeEntry(
      isSavedTotal ? convertUnitsToPacks(total, packSize ?? 1) : { packs: value, looseUnits: '' },
    );
  }

  /** Packs alone go back to the typed number. With loose units, the total stays. */
  function switchToUnits({ packs, looseUnits }: PackEntry): void {
    setLastEntry(null);
    if (looseUnits === '') onChange(packs);
  }

  return (
    <View style={styles.field}>
      <StepperField
        {...props}
        {...(entry && {
          label: t('stock.quantityField.packs', { packSize: packSize ?? 1 }),
          value: entry.packs,
          min: 0,
          onChange: (packs) => changeEntry({ ...entry, packs }),
        })}
      />
      {entry && (
        <StepperField
          label={t('stock.quantityField.looseUnits', { unit: pluralUnit })}
          value={entry.looseUnits}
          placeholder="0"
          style={styles.looseUnits}
          hint={
            total === null
              ? undefined
              : t('stock.list.total', { quantity: formatQuantity(total, unit) })
          }
          onChange={(looseUnits) => changeEntry({ ...entry, looseUnits })}
        />
      )}
      {hasPacks && (
        <Touchable
          onPress={() => (entry ? switchToUnits(entry) : switchToPacks())}
          hitSlop={TOGGLE_HIT_SLOP}
          style={styles.toggle}
        >
          <Text variant="label" color="primary">
            {entry
              ? t('stock.quantityField.useUnits', { unit: pluralUnit })
              : t('stock.quantityField.usePacks', { packSize })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOGGLE_HIT_SLOP = { top: spacing.xs, bottom: spacing.md };

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  looseUnits: { marginTop: spacing.xs },
  toggle: { minHeight: spacing.xxl, justifyContent: 'center' },
});
