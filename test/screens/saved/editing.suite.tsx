import { fireEvent, screen } from '@testing-library/react-native';
import { defaultSettings } from '@windchill/core/user/settings';

import { many, names, openSaved, ORDER, row, swipeAway, THREE } from './helpers';
import { WINNIPEG } from '../../forecasts';
import { pass, press, startApp, type } from '../app';

const NOT_STORED = 'That could not be stored on this device.';

async function choose(name: string, option: string) {
  await press(`Options for ${name}`);
  await press(option);
}

describe('saving', () => {
  test('acceptance check 4, search, open and save: the place is in Saved with its cached wind chill', async () => {
    const { ports } = await startApp({ url: '/saved' });
    expect(screen.getByText('No saved places yet')).toBeVisible();
    await press('Find a place');
    await type('Search places', 'winn');
    await pass(300);
    await press(/Winnipeg/);
    await press('Save place');
    await press('Saved', 'tab');
    expect(row('Winnipeg')).toHaveTextContent('WinnipegManitobaHigh risk · NW 30 km/hUpdated just now−33°');
    expect(row('Winnipeg')).toHaveAccessibleName(
      'Winnipeg, Manitoba, wind chill minus 33, high risk, northwest 30 km/h, Updated just now',
    );
    expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
    expect(ports.weather.getForecast).toHaveBeenCalledTimes(1);
  });

  test('a place within 0.01° of a saved one is “Already saved”', async () => {
    const { store } = await startApp({ url: '/?lat=49.89&lon=-97.14&name=Forks', stored: { saved: THREE } });
    expect(screen.getByRole('heading', { name: 'Winnipeg' })).toBeVisible();
    await press('Remove from Saved');
    await pass(0, () => store.places.save({ name: 'Forks', lat: 49.89, lon: -97.14 }));
    await press('Undo');
    expect(screen.getByText('Already saved')).toBeVisible();
    await press('Saved', 'tab');
    expect(names()).toEqual(['Yellowknife', 'Iqaluit', 'Forks']);
  });

  test('the 51st place is refused until one is deleted', async () => {
    const { store } = await startApp({ stored: { saved: many(50), lastViewed: WINNIPEG } });
    await press('Save place');
    expect(screen.getByText('You can save up to 50 places. Delete one first.')).toBeVisible();
    await press('Saved', 'tab');
    await choose('Hut 0', 'Delete');
    await press('Place', 'tab');
    await press('Save place');
    expect(screen.getByText('Added to Saved')).toBeVisible();
    expect(store.user.current().data.saved).toHaveLength(50);
  });

  test('places that cannot be read are not shown as none, and come back on a retry', async () => {
    const { disk } = await openSaved();
    disk.failing = /./;
    await openSaved({ disk });
    await press('Continue without stored data');
    expect(screen.getByText('Your saved places could not be read')).toBeVisible();
    expect(screen.queryByText('No saved places yet')).toBeNull();
    disk.failing = null;
    await press('Retry');
    expect(names()).toEqual(ORDER);
  });
});

describe('editing', () => {
  test('field case: a stray swipe is undone, with the place’s position and the widget, also after a restart', async () => {
    const settings = defaultSettings({ regionCode: 'CA', languageCodes: [] });
    settings.widgetSource = { type: 'saved', placeId: 'Yellowknife' };
    const { disk, store } = await openSaved({ stored: { saved: THREE, settings } });
    await swipeAway('Yellowknife');
    expect(names()).toEqual(['Winnipeg', 'Iqaluit']);
    expect(store.user.current().data.settings.widgetSource).toEqual({ type: 'last' });
    await press('Undo');
    await openSaved({ disk });
    expect(names()).toEqual(ORDER);
    await press('Settings');
    expect(screen.getByRole('button', { name: /^Widget/ })).toHaveTextContent(/Yellowknife/);
  });

  test('a drop and the menu move a place, and the order survives a restart', async () => {
    const { disk } = await openSaved();
    await pass(0, () => fireEvent(screen.getByTestId('saved-list'), 'dragEnd', { from: 0, to: 2 }));
    expect(names()).toEqual(['Yellowknife', 'Iqaluit', 'Winnipeg']);
    await choose('Winnipeg', 'Move to top');
    expect(names()).toEqual(ORDER);
    await choose('Winnipeg', 'Move down');
    expect(screen.getByText('Moved Winnipeg to position 2 of 3')).toBeVisible();
    await choose('Yellowknife', 'Move to bottom');
    await choose('Iqaluit', 'Move up');
    await openSaved({ disk });
    expect(names()).toEqual(['Iqaluit', 'Winnipeg', 'Yellowknife']);
    await press('Options for Iqaluit');
    expect(screen.queryByText('Move up')).toBeNull();
  });

  test.each([
    ['markup and SQL stay text', `<b>Hut</b> 100% '); drop table saved_places;--`],
    ['any script', 'ᐃᖃᓗᐃᑦ Якутск الثلج'],
    ['60 characters, an emoji counting as one', '🥶'.repeat(60)],
  ])('a long press renames: %s', async (_, name) => {
    const { disk } = await openSaved({ stored: { saved: THREE, lastViewed: WINNIPEG } });
    await pass(0, () => fireEvent(row('Winnipeg'), 'longPress'));
    await type('Name', ` ${name} `);
    await press('Save');
    expect(names()[0]).toBe(name);
    await startApp({ disk });
    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  test('an empty name and one of 61 characters are refused beside the field', async () => {
    await openSaved();
    await choose('Winnipeg', 'Rename');
    await type('Name', '  ');
    await press('Save');
    expect(screen.getByText('Enter a name')).toBeVisible();
    await type('Name', 'x'.repeat(61));
    await press('Save');
    expect(screen.getByText('Use at most 60 characters')).toBeVisible();
    await press('Cancel');
    expect(names()).toEqual(ORDER);
  });

  test('a rename that cannot be stored says so and keeps the typed text', async () => {
    const { disk } = await openSaved();
    await choose('Winnipeg', 'Rename');
    await type('Name', 'Home');
    disk.failing = /insert/;
    await press('Save');
    expect(screen.getByLabelText(`Name. ${NOT_STORED}`)).toBeVisible();
    disk.failing = null;
    await press('Save');
    expect(names()[0]).toBe('Home');
  });

  test.each([
    ['move', () => choose('Winnipeg', 'Move down')],
    ['deletion', () => swipeAway('Winnipeg')],
  ])('a %s that cannot be stored says so and is taken back', async (_, change) => {
    const { disk } = await openSaved();
    disk.failing = /insert/;
    await change();
    expect(screen.getByText(NOT_STORED)).toBeVisible();
    expect(names()).toEqual(ORDER);
  });
});
