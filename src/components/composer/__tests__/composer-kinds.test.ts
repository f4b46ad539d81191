import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressElement, runAction } from '../../../../test/actions';
import { createPost, TOMORROW, YESTERDAY } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

async function openComposer(kindLabel: string): Promise<void> {
  fakeApi.setResponse('POST /posts', createPost());
  await renderApp({ url: '/posts/new' });
  await pressElement('radio', kindLabel);
}

async function writeEvent(startsAt: string): Promise<void> {
  await openComposer('Event');
  await fillField('Title', 'Drinks');
  await pressButton(/^Starts/);
  await runAction(() =>
    fakeAdapters.DateTimePicker.mock.lastCall?.[0].onChange(new Date(startsAt)),
  );
}

describe('composer kinds', () => {
  it('publishes an event with the selected start in UTC', async () => {
    await writeEvent('2026-07-04T18:30:00+02:00');

    await pressButton('Publish');

    expect(fakeApi.getBodies('POST /posts')).toMatchObject([
      { kind: 'event', event: { title: 'Drinks', startsAt: '2026-07-04T16:30:00.000Z' } },
    ]);
  });

  it('refuses an event that starts in the past', async () => {
    await writeEvent(YESTERDAY);

    expect(screen.getByText('Choose a time in the future.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('keeps the event fields while another kind is selected', async () => {
    await writeEvent(TOMORROW);
    await pressElement('radio', 'Poll');

    await pressElement('radio', 'Event');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drinks');
  });

  it('publishes a help offer', async () => {
    await openComposer('Help');
    await pressElement('radio', 'I can help');
    await fillField('Post text', 'I have a ladder');

    await pressButton('Publish');

    expect(fakeApi.getBodies('POST /posts')).toMatchObject([
      { kind: 'helpOffer', text: 'I have a ladder' },
    ]);
  });

  it('publishes a poll with an added option', async () => {
    await openComposer('Poll');
    await fillField('Post text', 'Which color?');
    await fillField('Option 1', 'Green');
    await fillField('Option 2', 'White');
    await pressButton('Add an option');
    await fillField('Option 3', 'Blue');

    await pressButton('Publish');

    expect(fakeApi.getBodies('POST /posts')).toMatchObject([
      { kind: 'poll', poll: { options: ['Green', 'White', 'Blue'] } },
    ]);
  });
});
