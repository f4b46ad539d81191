import { AccessibilityInfo, type HostInstance } from 'react-native';
import type { FocusTargetRef } from '../adapters';
import { accessibility } from '../native/accessibility';

const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

const createTargetRef = (id: string): FocusTargetRef => ({
  current: { id } as unknown as HostInstance,
});

beforeEach(() => jest.useFakeTimers());

describe('accessibility.moveFocus', () => {
  it('focuses only the last of consecutive targets', () => {
    accessibility.moveFocus(createTargetRef('button'));
    accessibility.moveFocus(createTargetRef('title'));

    jest.runAllTimers();

    expect(sendEvent.mock.calls).toEqual([[{ id: 'title' }, 'focus']]);
  });

  it('skips a target that unmounts during the delay', () => {
    const targetRef = createTargetRef('button');
    accessibility.moveFocus(targetRef);
    targetRef.current = null;

    jest.runAllTimers();

    expect(sendEvent).not.toHaveBeenCalled();
  });
});
