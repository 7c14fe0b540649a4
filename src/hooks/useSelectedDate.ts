import { useState } from 'react';

import type { ReportPeriod } from '../services/api';
import { getPeriodStart } from '../utils/period';
import { useToday } from './useToday';

interface SelectedDate {
  date: string;
  today: string;
  selectDate: (date: string) => void;
}

/** While the current `period` is selected, `date` is today and rolls over at midnight. */
export function useSelectedDate(period: ReportPeriod): SelectedDate {
  const today = useToday();
  const [pastDate, setPastDate] = useState<string | null>(null);
  return {
    date: pastDate ?? today,
    today,
    selectDate: (date) => setPastDate(date < getPeriodStart(period, today) ? date : null),
  };
}
