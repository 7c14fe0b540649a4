import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../types';

export function DatePicker({
  isVisible,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  locale,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={parseLocalDate(value, '12:00:00')}
      minimumDate={minimumDate ? parseLocalDate(minimumDate, '00:00:00') : undefined}
      maximumDate={maximumDate ? parseLocalDate(maximumDate, '23:59:59') : undefined}
      locale={locale}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={(date) => onConfirm(formatLocalDate(date))}
      onCancel={onCancel}
    />
  );
}

/** The native pickers show local time, and a date string without a time would parse as UTC. */
function parseLocalDate(isoDate: string, time: string): Date {
  return new Date(`${isoDate}T${time}`);
}

function formatLocalDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}
