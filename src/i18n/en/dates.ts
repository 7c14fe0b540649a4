export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  dayMonth: '{{day}} {{month}}',
  dayMonthYear: '{{day}} {{month}} {{year}}',
  monthYear: '{{month}} {{year}}',
  namedDay: '{{name}}, {{date}}',
  choose: '{{date}}. Choose a date',
  previous: { day: 'Previous day', month: 'Previous month', year: 'Previous year' },
  next: { day: 'Next day', month: 'Next month', year: 'Next year' },
  timeAm: '{{time}} am',
  timePm: '{{time}} pm',
  shortMonths: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  longMonths:
    'January,February,March,April,May,June,July,August,September,October,November,December',
} as const;
