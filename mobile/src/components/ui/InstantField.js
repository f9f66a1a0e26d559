import { useI18n } from '../../i18n';
import { fromWallTime, toWallTime } from '../../utils/wallTime';
import CalendarField from './CalendarField';

/** `value` is an ISO time or null. It is picked on the site's clock, wherever the phone is. */
export default function InstantField({ value, onChange, ...props }) {
  const { formatInstant } = useI18n();
  return (
    <CalendarField
      withTime
      value={value && toWallTime(value)}
      text={value && formatInstant(value)}
      onChange={(wallTime) => onChange(wallTime && fromWallTime(wallTime))}
      {...props}
    />
  );
}
