import type { Translation } from '../translation';

export const dates: Translation['dates'] = {
  today: 'Hari ini',
  yesterday: 'Semalam',
  dayMonth: '{{day}} {{month}}',
  dayMonthYear: '{{day}} {{month}} {{year}}',
  monthYear: '{{month}} {{year}}',
  namedDay: '{{name}}, {{date}}',
  choose: '{{date}}. Pilih tarikh',
  previous: { day: 'Hari sebelumnya', month: 'Bulan sebelumnya', year: 'Tahun sebelumnya' },
  next: { day: 'Hari berikutnya', month: 'Bulan berikutnya', year: 'Tahun berikutnya' },
  timeAm: '{{time}} pg',
  timePm: '{{time}} ptg',
  shortMonths: 'Jan,Feb,Mac,Apr,Mei,Jun,Jul,Ogo,Sep,Okt,Nov,Dis',
  longMonths: 'Januari,Februari,Mac,April,Mei,Jun,Julai,Ogos,September,Oktober,November,Disember',
};
