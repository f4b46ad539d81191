import { screen } from '@testing-library/react-native';
import { ApiError } from '@/api/api-error';
import { fillField, pressButton } from '../../../test/actions';
import { fakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { getErrorText } from '../error-text';

describe('the text of rate_limited', () => {
  it.each([
    [1, 'in 1 second.'],
    [59, 'in 59 seconds.'],
    [60, 'in 1 minute.'],
    [61, 'in 2 minutes.'],
    [3600, 'in 1 hour.'],
    [3601, 'in 2 hours.'],
    [undefined, 'later.'],
  ])('for retryAfterSeconds %s says "%s"', (retryAfterSeconds, expectedText) => {
    const error = new ApiError('rate_limited', { retryAfterSeconds });

    expect(getErrorText(error)).toContain(expectedText);
  });
});

describe('a refused post', () => {
  it.each([
    [413, 'payload_too_large', {}, /too large to send/],
    [429, 'rate_limited', { retryAfterSeconds: 300 }, /Try again in 5 minutes/],
    [507, 'storage_unavailable', {}, /server is full/],
  ] as const)('explains %d %s', async (status, code, details, expectedText) => {
    fakeApi.setError('POST /posts', status, code, details);
    await renderApp({ url: '/posts/new' });
    await fillField('Post text', 'Hello');

    await pressButton('Publish');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
