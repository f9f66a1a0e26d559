import { useI18n } from '../../i18n';
import CalendarField from './CalendarField';

/** `value` is `YYYY-MM-DD` or null. */
export default function DayField({ value, ...props }) {
  const { formatDay } = useI18n();
  return <CalendarField value={value} text={value && formatDay(value)} {...props} />;
}
