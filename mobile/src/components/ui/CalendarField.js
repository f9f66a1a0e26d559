import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useI18n } from '../../i18n';
import { useTheme } from '../../theme';
import { siteNow } from '../../utils/siteClock';
import { toWallTime } from '../../utils/wallTime';
import Button from './Button';
import Panel from './Panel';
import SelectField from './SelectField';

const PICKER_LOCALES = { zh: 'zh-CN', en: 'en-GB' };

/** Android has a dialog for the day and another for the time. */
function askAndroid([mode, ...laterModes], value, onPicked) {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    onValueChange: (_, date) =>
      laterModes.length > 0 ? askAndroid(laterModes, date, onPicked) : onPicked(date),
  });
}

/** The system's picker for a `YYYY-MM-DD` or, `withTime`, a `YYYY-MM-DDTHH:mm` of no time zone. */
export default function CalendarField({ withTime = false, value, onChange, ...field }) {
  const { t, locale } = useI18n();
  const { scheme } = useTheme();
  const [wheelDate, setWheelDate] = useState(null);

  function choose(date) {
    setWheelDate(null);
    onChange(lightFormat(date, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd'));
  }

  function open() {
    const date = parseISO(value || toWallTime(siteNow()));
    if (Platform.OS === 'android') askAndroid(withTime ? ['date', 'time'] : ['date'], date, choose);
    else setWheelDate(date);
  }

  return (
    <>
      <SelectField
        icon="calendar-blank-outline"
        onPress={open}
        onClear={field.optional ? () => onChange(null) : undefined}
        {...field}
      />
      {wheelDate && (
        <Panel
          title={field.label}
          onClose={() => setWheelDate(null)}
          footer={
            <Button size="large" label={t('common.confirm')} onPress={() => choose(wheelDate)} />
          }
        >
          <DateTimePicker
            mode={withTime ? 'datetime' : 'date'}
            display="spinner"
            locale={PICKER_LOCALES[locale]}
            themeVariant={scheme}
            value={wheelDate}
            onValueChange={(_, date) => setWheelDate(date)}
          />
        </Panel>
      )}
    </>
  );
}
