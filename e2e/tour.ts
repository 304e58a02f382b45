import { LANGUAGES } from '../app/Locales/languages';

export const FAMILY = [
  ['Maximiliane-Friederike Zoë Bär', 26, '06:20'],
  ['Noor', 9, '06:20'],
  ['Sam', 38],
];

/** Visits every screen and dialog of an app opened on `FAMILY`, and checks each. */
export const tour = async (app, language, check) => {
  const { page } = app;
  const text = LANGUAGES[language].text();
  const press = (key) => app.button(text[key]).last().click();
  const look = async (place) => {
    await page.evaluate(() => document.fonts.ready);
    await page.waitForFunction(() => document.getAnimations().length === 0);
    await check(place);
  };

  await app.button(text['action.exportPdf']).waitFor();
  await look('day');
  await app.field(text['wake.label']).fill('04:45');
  await app.field(text['wake.label']).blur();
  await look('refused wake time');

  await press('timer.start');
  await look('timer');
  await page.clock.fastForward('05:31:00');
  await look('finished timer');
  await press('action.back');

  await press('action.editChild');
  await app.field(text['child.name']).fill('');
  await look('child form');
  await press('action.delete');
  await look('confirmation');
  await press('action.cancel');
  await press('action.back');
  await press('child.discard');

  await page.locator('[aria-haspopup]').click();
  await look('switcher');
  await page.getByRole('menuitem', { name: text['switcher.everyone'] }).click();
  await page.getByRole('tab', { name: text['family.agenda'] }).click();
  await page.getByRole('list', { name: text['family.agenda'] }).waitFor();
  await look('agenda');
  await page.getByRole('tab', { name: text['family.timeline'] }).click();
  await page.getByRole('list', { name: text['family.timeline'] }).waitFor();
  await look('timeline');
  await press('suggestion.preview');
  await look('preview');
  await app.item(`Noor, ${text['block.nap']}`).first().click();
  await look('details');

  await press('action.exportPdf');
  await look('export');
  await press('action.back');

  await press('settings.title');
  await look('settings');
  await page.getByRole('button', { name: text['settings.language'] }).click();
  await look('language');
  await press('action.back');
  await press('about.title');
  await look('about');
  await press('action.back');
  await press('settings.deleteAll');
  await press('action.delete');
  await look('first launch');
};
