import CalendarField from './CalendarField';

/** `value` is `YYYY-MM-DD` or null. It is shown as it is, which is unambiguous in both languages. */
export default function DayField({ value, ...props }) {
  return <CalendarField value={value} text={value} {...props} />;
}
