import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderDateTimePicker } from '../../../test/date-time-picker';

const selectedDay = new Date(2026, 2, 14, 18);
const selectedTime = new Date(2026, 2, 14, 19, 30);

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

function confirmDialog(date: Date): void {
  getOpenDialog()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

describe('DateTimePicker on Android', () => {
  it('opens the date dialog first', () => {
    const { value, minimumDate } = renderDateTimePicker();

    expect(getOpenDialog()).toMatchObject({ mode: 'date', value, minimumDate });
  });

  it('opens the time dialog on the selected day', () => {
    renderDateTimePicker();

    confirmDialog(selectedDay);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: selectedDay });
  });

  it('reports only the value of the time dialog', () => {
    const { onChange } = renderDateTimePicker();
    confirmDialog(selectedDay);

    confirmDialog(selectedTime);

    expect(jest.mocked(onChange).mock.calls).toEqual([[selectedTime]]);
  });

  it('closes when the time dialog is dismissed', () => {
    const { onClose } = renderDateTimePicker();
    confirmDialog(selectedDay);

    getOpenDialog()?.onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
