import type { Translation } from '../translation';

export const dates: Translation['dates'] = {
  today: '今天',
  yesterday: '昨天',
  dayMonth: '{{month}}{{day}}日',
  dayMonthYear: '{{year}}年{{month}}{{day}}日',
  monthYear: '{{year}}年{{month}}',
  namedDay: '{{name}}，{{date}}',
  choose: '{{date}}。选择日期',
  previous: { day: '前一天', month: '上个月', year: '上一年' },
  next: { day: '后一天', month: '下个月', year: '下一年' },
  timeAm: '上午{{time}}',
  timePm: '下午{{time}}',
  shortMonths: '1月,2月,3月,4月,5月,6月,7月,8月,9月,10月,11月,12月',
  longMonths: '1月,2月,3月,4月,5月,6月,7月,8月,9月,10月,11月,12月',
};
