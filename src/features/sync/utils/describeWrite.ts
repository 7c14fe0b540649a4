import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { QueuedWrite } from '../../../services/offline';
import type { PhotoUpload } from '../../../stores/photoQueue';
import type { Tone } from '../../../theme';
import { toLocalDate } from '../../../utils/calendar';
import { formatRelativeDate, formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { describeCustomerWrite, isCustomerWrite } from '../../customers';
import { describeStockWrite } from '../../stock';

interface Description {
  /** The action and its record: `Stock Out 5 · Isotonic 500 ml`. */
  title: string;
  icon: IconName;
  tone: Tone;
}

export function describeWrite(write: QueuedWrite): Description {
  if (!isCustomerWrite(write)) return describeStockWrite(write);
  const description = describeCustomerWrite(write);
  return { ...description, title: joinDetails(description.title, write.recordLabel) };
}

export function describeUpload({ itemName }: PhotoUpload): Description {
  return { title: joinDetails(i18n.t('sync.photo'), itemName), icon: 'camera', tone: 'cyan' };
}

/** `Today, 1:48 pm` */
export function formatDateTime(instant: string | number, today: string): string {
  const date = formatRelativeDate(toLocalDate(instant), today);
  return i18n.t('sync.dateTime', { date, time: formatTime(instant) });
}
