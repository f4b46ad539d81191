import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import '@/i18n/i18n';
import type { DateTimePickerProps } from '@/platform/adapters';
import { DateTimePicker } from '@/platform/native/date-time-picker';
import { NOW, TOMORROW } from './factories';

/** Renders the native picker adapter of the current platform, and returns its props. */
export function renderDateTimePicker(): DateTimePickerProps {
  const props = {
    label: 'Starts',
    value: new Date(TOMORROW),
    minimumDate: new Date(NOW),
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(createElement(DateTimePicker, props));
  return props;
}
