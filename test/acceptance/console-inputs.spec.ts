import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { chooseOption, openConsolePage } from '../support/console-actions';
import { createArticle } from '../support/factories/content';
import { createEventWithCard, fetchEvent } from '../support/factories/events';
import { buyTickets, createTier } from '../support/factories/tickets';
import { createPlayableVideo } from '../support/factories/videos';

test.use({ hasDemoData: false });

test('an event keeps its time when the year is typed, and its local date without a time', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server, {
    startsAt: '2098-03-07T03:00Z',
    timeZone: 'America/Los_Angeles',
  });
  await signInToConsole(page, server);
  await page.goto(`/admin/#/events/${event.id}`);
  const startField = page.getByLabel(/^Start/);

  await startField.focus();
  for (const key of ['Tab', 'Tab', ...'2099']) await page.keyboard.press(key);
  await expect(startField).toHaveValue('2099-03-06T19:00');

  for (const name of ['Early prelims', 'Prelims', 'Main card']) {
    const segment = page.getByRole('group', { name, exact: true });
    await segment.getByRole('button', { name: 'Remove segment' }).click();
  }
  await page.getByLabel('Time confirmed').click();
  await expect(page.getByLabel(/^Date/)).toHaveValue('2099-03-06');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page).toHaveURL(/#\/events$/);
  expect((await fetchEvent(server, event.id)).startsAt).toBe('2099-03-06T12:00:00.000Z');
});

test('a half-typed or past publication time does not publish the article now', async ({
  page,
  server,
}) => {
  const article = await createArticle(server, { publishedAt: null });
  await signInToConsole(page, server, 'editor');
  await page.goto(`/admin/#/articles/${article.id}`);
  await page.getByRole('button', { name: 'Publish' }).click();
  const timeField = page.getByLabel('Publish at');

  await timeField.pressSequentially('0303');
  await page.getByRole('button', { name: 'Publish now' }).click();
  await expect(timeField).toBeFocused();
  await timeField.fill('2019-03-03T10:00');
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(timeField).toHaveAccessibleDescription('This time has passed');
  await timeField.fill('2099-03-03T10:00');
  await page.getByRole('button', { name: 'Schedule' }).click();

  await expect(page.getByText('Article scheduled')).toBeVisible();
  expect(
    await server.database.selectFrom('articles').select(['publishedAt', 'rowVersion']).execute(),
  ).toEqual([{ publishedAt: new Date('2099-03-03T09:00Z'), rowVersion: article.rowVersion + 1 }]);
});

test('a tier takes a price with a decimal comma, and refuses thousands separators', async ({
  page,
  server,
}) => {
  const tier = await createTier(server.database);
  await signInToConsole(page, server);
  await page.goto(`/admin/#/ticket-tiers/${tier.id}`);
  const priceField = page.getByRole('textbox', { name: 'Price' });
  const capacityField = page.getByRole('textbox', { name: 'Capacity' });
  const saveButton = page.getByRole('button', { name: 'Save' });

  await expect(priceField).toHaveValue('45');
  await priceField.fill('1,250');
  await capacityField.fill('1.000');
  await saveButton.click();
  await expect(capacityField).toHaveAccessibleDescription(/whole number, without separators/);
  await expect(priceField).toHaveAccessibleDescription(/without thousands separators/);
  await priceField.fill('200000');
  await expect(priceField).toHaveAccessibleDescription('Enter a price from €0.01 to €120,000.00');
  await priceField.clear();
  await priceField.pressSequentially('45,05');
  await capacityField.fill('20');
  await saveButton.click();

  await expect(page.getByRole('row', { name: 'Floor €45.05 20 20' })).toBeVisible();
});

test('a venue takes coordinates with a decimal comma', async ({ page, server }) => {
  await signInToConsole(page, server, 'editor');
  await page.goto('/admin/#/venues/create');
  const texts = { Name: 'The Corner', Address: '1 Strand', Latitude: '51.50', Longitude: '-0,12' };

  for (const [name, text] of Object.entries(texts))
    await page.getByRole('textbox', { name }).pressSequentially(text);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('cell', { name: 'The Corner' })).toBeVisible();
  expect(await server.database.selectFrom('venues').select(['lat', 'lng']).execute()).toEqual([
    { lat: 51.5, lng: -0.12 },
  ]);
});

test('scrolling leaves a bout’s rounds, and a double click swaps its corners once', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server, {}, { rounds: 3 });
  await signInToConsole(page, server);
  await page.goto(`/admin/#/events/${event.id}`);
  const bout = page.getByRole('group', { name: 'Bout 1', exact: true });
  const roundsField = bout.getByRole('spinbutton', { name: 'Rounds' });
  const blueField = bout.getByRole('combobox', { name: 'Blue corner' });
  await expect(blueField).toHaveValue(/^Fighter/);
  const blueName = await blueField.inputValue();

  await bout.getByRole('button', { name: 'Swap corners' }).dblclick({ delay: 50 });
  await roundsField.click({ position: { x: 10, y: 10 } });
  await page.mouse.wheel(0, 120);

  await expect(roundsField).not.toBeFocused();
  await expect(roundsField).toHaveValue('3');
  await expect(bout.getByRole('combobox', { name: 'Red corner' })).toHaveValue(blueName);
});

test('a video that is moved to another event loses its bout', async ({ page, server }) => {
  const event = await createEventWithCard(server);
  const otherEvent = await createEventWithCard(server);
  const video = await createPlayableVideo(server, {
    eventId: event.id,
    boutId: event.bouts[0]!.id,
  });
  await signInToConsole(page, server);
  await page.goto(`/admin/#/videos/${video.id}`);
  await expect(page.getByRole('combobox', { name: 'Event' })).toHaveValue(event.name);

  await chooseOption(page, page, 'Event', otherEvent.name);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row', { name: `${video.title} ${otherEvent.name}` })).toBeVisible();
});

test('a double click does not undo a fight-night step', async ({ page, server }) => {
  const event = await createEventWithCard(server);
  await signInToConsole(page, server, 'editor');
  await page.goto(`/admin/#/fight-night/${event.id}`);
  const prelims = page.getByRole('region', { name: 'Early prelims' });
  const methods: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/segments/')) methods.push(request.method());
  });

  await prelims.getByRole('button', { name: 'Start segment' }).click();
  const undoButton = prelims.getByRole('button', { name: 'Undo segment start' });
  await expect(undoButton).toBeEnabled();
  await undoButton.hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await prelims.getByRole('button', { name: 'Start bout' }).click();

  await expect(prelims.getByText('Fighting now')).toBeVisible();
  expect(methods).toEqual(['PUT']);
});

test('check-in keeps the focus for a handheld scanner, and a double click refunds once', async ({
  page,
  server,
}) => {
  const tier = await createTier(server.database);
  const order = await buyTickets(server.payments.gateway, await server.createUser(), tier.id, 2);
  await signInToConsole(page, server);
  await openConsolePage(page, 'Check-in');
  const codeField = page.getByRole('textbox', { name: 'Order code' });
  await codeField.fill(String(order.code));
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Admit 2')).toBeVisible();
  await expect(codeField).toBeFocused();

  let refundRequestCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/refund')) refundRequestCount += 1;
  });
  await openConsolePage(page, 'Ticket orders');
  await page.getByRole('button', { name: 'Refund' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('€90.00 goes back to the fan’s card, although these tickets');
  await dialog.getByRole('button', { name: 'Refund' }).dblclick();

  await expect(page.getByText('Refund started')).toBeVisible();
  expect(refundRequestCount).toBe(1);
});
