import { readFile } from 'node:fs/promises';
import { clickDialogButton, openComposer } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getRadio } from './support/locators';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('a neighbor in another time zone follows an event in local time', async ({
  building,
  resident,
  openPage,
}) => {
  const authorPage = await openPage(building.admin, '/', { timezoneId: 'Europe/Paris' });
  const neighborPage = await openPage(resident, '/', { timezoneId: 'Asia/Tokyo' });
  const authorEvent = getButton(authorPage, /^Summer party,/);
  const neighborEvent = getButton(neighborPage.getByRole('article'), /^Summer party,/);

  await test.step('each user sees the start in their own time zone', async () => {
    await openComposer(authorPage, 'Event');
    await getField(authorPage, 'Title').fill('Summer party');
    await getButton(authorPage, /^Starts,/).click();
    await authorPage.getByLabel('Starts', { exact: true }).fill(`${NEXT_YEAR}-07-10T19:30`);
    await getButton(authorPage, 'Publish').click();
    // In July, Paris is at UTC+2 and Tokyo at UTC+9.
    await expect(authorEvent).toHaveAccessibleName(/10 July.*19:30/);
    await expect(neighborEvent).toHaveAccessibleName(/11 July.*02:30/);
  });

  await test.step('an RSVP appears in the attendee list', async () => {
    await getRadio(neighborPage, 'Going').click();
    await expect(authorEvent).toContainText('1 going');
    await authorEvent.click();
    await getButton(authorPage, 'Who’s going').click();
    await expect(getButton(authorPage, 'Test Resident, 1A')).toBeVisible();
  });

  await test.step('the calendar file has the start in UTC', async () => {
    await neighborEvent.click();
    const downloadEvent = neighborPage.waitForEvent('download');
    await getButton(neighborPage, 'Add to calendar').click();
    const download = await downloadEvent;
    const calendarFile = await readFile(await download.path(), 'utf8');
    expect(calendarFile).toContain(`DTSTART:${NEXT_YEAR}0710T173000Z`);
  });

  await test.step('a cancellation arrives live', async () => {
    await getButton(authorPage, 'Back').click();
    await getButton(authorPage, 'Post options').click();
    await clickDialogButton(authorPage, 'Call off event');
    await expect(authorPage.getByText('Call off this event?')).toBeVisible();
    await clickDialogButton(authorPage, 'Call off event');
    await expect(neighborEvent).toContainText('Cancelled');
  });
});
