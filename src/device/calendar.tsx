import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Calendar, DayRequest, InlineCalendarProps } from '@/contract/device';
import type { Day } from '@/contract/records';

const toDay = (date: Date): Day => dayjs(date).format('YYYY-MM-DD');

// The pickers work in local time, and `new Date('2027-04-14')` would be midnight in London.
function pickerDates({ value, max }: DayRequest) {
  return {
    value: dayjs(value).hour(12).toDate(),
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
}

function pickOnAndroid(request: DayRequest): Promise<Day | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      ...pickerDates(request),
      mode: 'date',
      onValueChange: (_, date) => resolve(toDay(date)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

function IosCalendar({ language, accent, onChange, ...request }: InlineCalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerDates(request)}
      mode="date"
      display="inline"
      locale={language}
      accentColor={accent}
      onValueChange={(_, date) => onChange(toDay(date))}
    />
  );
}

export const phoneCalendar: Calendar =
  Platform.OS === 'android'
    ? { kind: 'dialog', pick: pickOnAndroid }
    : { kind: 'inline', View: IosCalendar };
