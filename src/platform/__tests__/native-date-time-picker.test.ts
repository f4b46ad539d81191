import { fireEvent, screen } from '@testing-library/react-native';
import { renderDateTimePicker } from '../../../test/date-time-picker';

describe('DateTimePicker on iOS', () => {
  it('shows one picker for the date and the time', () => {
    const { label, value, minimumDate } = renderDateTimePicker();

    expect(screen.getByLabelText(label).props).toMatchObject({
      mode: 'datetime',
      value,
      minimumDate,
    });
  });

  it('reports the selected value', () => {
    const { label, onChange } = renderDateTimePicker();
    const selectedTime = new Date(2026, 2, 14, 19, 30);

    fireEvent(screen.getByLabelText(label), 'valueChange', {}, selectedTime);

    expect(onChange).toHaveBeenCalledWith(selectedTime);
  });
});
