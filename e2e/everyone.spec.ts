import { expect } from '@playwright/test';

import { test } from './app';

const HOUR_APART = {
  children: [
    ['Mia', 26, '07:00'],
    ['Sam', 26, '08:00'],
  ],
  view: 'everyone',
};

test('with one child there is a hint to add another', async ({ app, page }) => {
  await app.open({ children: [['Mia', 26]], view: 'everyone' });
  await expect(page.getByText('Add another child')).toBeVisible();
  await app.button('Add child').click();
  await expect(app.field('Name')).toBeVisible();
});

test('the answer counts down to the break, then through it', async ({ app, page }) => {
  await app.open(HOUR_APART, '2027-01-06T12:00:00Z');
  await expect(app.text('Your next break, in 1 h 30 min')).toBeInViewport();
  await expect(app.text('Everyone is in bed by 20:45')).toBeInViewport();
  await page.clock.fastForward('01:50:00');
  await expect(app.text('Your break is now, for another 40 min')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(app.text('Earlier today')).toBeVisible();
});

test('a window names who may not nap and who has quiet time', async ({ app }) => {
  await app.open({
    children: [
      ['Mia', 38],
      ['Sam', 44],
    ],
    view: 'everyone',
  });
  await expect(app.text('if they nap: Mia, quiet time for Sam')).toBeVisible();
});

test('every window is shown', async ({ app }) => {
  await app.open({
    children: [
      ['Mia', 9],
      ['Sam', 9],
    ],
    view: 'everyone',
  });
  await expect(app.text('Everyone rests 09:30–10:45')).toBeVisible();
  await expect(app.text('Everyone rests 14:00–15:30 (90 min)')).toBeVisible();
});

test('without a window, the largest group that rests together is named', async ({ app }) => {
  await app.open({
    children: [
      ['Noor', 5, '06:00'],
      ['Mia', 20, '07:55'],
      ['Sam', 26, '07:55'],
    ],
    view: 'everyone',
  });
  await expect(app.text('No shared rest today')).toBeVisible();
  await expect(app.text('Mia and Sam rest together 13:25–15:25 (120 min)')).toBeVisible();
});

test('hands-full clashes lead the list, and twins are told that they are in step', async ({
  app,
  page,
}) => {
  await app.open({
    children: [
      ['Mia', 26],
      ['Sam', 26],
    ],
    view: 'everyone',
  });
  await expect(page.getByText('In step all day')).toBeVisible();
  const warnings = page.getByText(/both need you/);
  await expect(warnings).toHaveCount(7);
  await expect(warnings.first()).toHaveText('Mia and Sam both need you 19:25–19:45');
});

test('wake times are edited here, one by one or all at once', async ({ app }) => {
  await app.open({
    children: [
      ['Mia', 26],
      ['Sam', 26],
      ['Bo', 26],
    ],
    view: 'everyone',
  });
  await expect(app.text('Default wake time')).toHaveCount(3);
  await app.field('Wake time, Sam').fill('04:00');
  await expect(app.alert()).toBeVisible();
  await app.field('Wake time, Sam').fill('06:30');
  await expect(app.text('Default wake time')).toHaveCount(2);
  await expect(app.text('Everyone rests 12:30–14:00')).toBeVisible();
  await app.button('Same for everyone: 06:30').click();
  await expect(app.text('Everyone rests 12:00–14:00')).toBeVisible();
  await expect(app.text('Mia, Sam and Bo all need you 06:30–06:45')).toBeVisible();
  await expect(app.text('Default wake time')).toHaveCount(0);
});

test('a preview moves the timeline only, and stores nothing', async ({ app, page }) => {
  await app.open(HOUR_APART);
  const before = await app.stored();
  await expect(
    page.getByText(/^Start Mia’s nap at .* and Sam’s nap at .*\(110\smin\)\.$/),
  ).toBeVisible();
  await app.button('Preview').click();
  await expect(page.locator('svg text', { hasText: '110 min' })).toBeInViewport();
  await expect(app.text('Preview only. Your plan stays as it is.')).toBeInViewport();
  await expect(app.text('Everyone rests 13:30–14:30')).toBeVisible();
  expect(await app.stored()).toEqual(before);
  await app.button('End preview').last().click();
  await expect(app.item('Mia, Nap, 12:30 to 14:30')).toBeVisible();
});

test('a preview on the agenda brings its window into view', async ({ app, page }) => {
  await app.open(HOUR_APART);
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await app.button('Preview').click();
  await expect(app.item('(110 min)')).toBeInViewport();
});

test('a block, the band and a marker each give their details when tapped', async ({
  app,
  page,
}) => {
  await app.open(HOUR_APART);
  const dock = app.button('Close').locator('..');
  const tapRailBeside = async (item) => {
    await item.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await item.boundingBox();
    await page.mouse.click(x + width + 25, y + height / 2);
  };
  await app.item('Sam, Snack, 10:30').click();
  await expect(dock).toContainText(/Sam.*Snack.*10:30–10:45/);
  await tapRailBeside(app.item('Everyone rests'));
  await expect(dock).toContainText(/Everyone rests 13:30–14:30.*60 min/);
  await app.field('Wake time, Sam').fill('07:10');
  await expect(dock).toHaveCount(0);
  await tapRailBeside(app.item('both need you 11:55'));
  await expect(dock).toContainText(/11:55–12:15.*Together · Lunch/);
});

test('the timeline reads as the agenda does', async ({ app, page }) => {
  await app.open(
    {
      children: [
        ['Mia', 26, '07:00'],
        ['Sam', 26, '07:30'],
      ],
      view: 'everyone',
    },
    '2027-01-06T22:00:00Z',
  );
  const onTimeline = await app.labels();
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByText('starts while you are busy with Sam')).toBeVisible();
  expect(await app.labels()).toEqual(onTimeline);
});

test('six columns scroll sideways, under heads that follow, against a fixed axis', async ({
  app,
  page,
}) => {
  await app.open({
    children: ['Ann', 'Bo', 'Cas', 'Dex', 'Eva', 'Fay'].map((name) => [name, 26]),
    view: 'everyone',
  });
  const nap = app.item('Fay, Nap');
  await nap.evaluate((element) => element.scrollIntoView({ block: 'center', inline: 'end' }));
  const head = app.text('Fay').last();
  await expect(head).toBeInViewport({ ratio: 1 });
  const middle = async (part) => part.boundingBox().then(({ x, width }) => x + width / 2);
  expect(await middle(head)).toBeCloseTo(await middle(nap), 0);
  await expect(page.locator('svg text', { hasText: /^13:00$/ })).toBeInViewport();
  await expect(page.locator('svg text', { hasText: '120 min' })).toBeInViewport();
});
