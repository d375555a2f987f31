import { readFileSync } from 'node:fs';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '@windchill/core/forecast/local-time';

import { hears, limit, open, school, sees, without } from './helpers';
import { IQALUIT, NOW_MS, YELLOWKNIFE } from '../../forecasts';
import { createDisk } from '../../stand-ins/sqlite';
import { pass, press, savedPlaces, startApp, type } from '../app';

async function addHours(name: string, from: string, to: string) {
  await press('Add hours');
  await type('Name', name);
  await type('From', from);
  await type('To (optional)', to);
}

describe('on Place', () => {
  test('the best time out leads to the plan, and the limit is marked on the chart and the days', async () => {
    const { pathname } = await open('/', { stored: { limit } });
    hears(/^Friday 8 January.*, past your limit$/);
    hears(/^Saturday 9 January.*, not past your limit$/);
    expect(within(screen.getByLabelText(/^Friday 8/)).getByTestId('mark-past')).toBeVisible();
    fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
    await pass();
    expect(screen.getAllByText('Your limit −27°', { includeHiddenElements: true })).toHaveLength(1);
    await press(/^Best time out: Fri 13:30.14:30, Wind chill minus 11, Moderate risk/);
    expect(pathname()).toBe('/plan');
    sees('Past your limit Fri 03:00–10:00');
    sees('Limit −27° · again from Tue 15:00');
  });

  test('a limit is called unreached only as far as the hours are known', async () => {
    await open('/', { scene: without('09T06'), stored: { limit: { ...limit, valueC: -50 } } });
    hears(/^Saturday 9 January.*, some hours unknown$/);
    await press('Plan', 'tab');
    sees('Limit not reached before Sat 06:00');
  });

  test('light wind is named where it puts an hour past the limit', async () => {
    await open('/', { scene: { readingAt: () => ({ tempC: -24, windKmh: 4 }) }, stored: { limit } });
    sees('High risk · Past your limit · light wind · It will feel colder in the gusts.');
    await press('Plan', 'tab');
    sees('Limit −27° · light wind · may last longer');
  });

  test('the next two routines show, and one whose place is deleted stays, and says what changed', async () => {
    const routines = [
      { ...school, id: 'late', name: 'Late', startMin: 900, endMin: 900 },
      school,
      { ...school, id: 'bus', name: 'Bus', startMin: 450, placeId: 'Yellowknife' },
    ];
    await open('/', {
      stored: { limit, routines, lastViewed: YELLOWKNIFE, saved: savedPlaces(YELLOWKNIFE) },
    });
    expect(screen.getAllByText(/^(Bus|School run|Late) /).map(({ children }) => children[0])).toEqual([
      'Bus Fri 07:30',
      'School run Fri 07:45',
    ]);
    await press(/^Remove/);
    sees('Removed Yellowknife. Bus now follows the place you view.');
    await press('Plan', 'tab');
    hears(/^Edit Bus, 07:30.08:15, its place was deleted/);
    await press('Undo');
    hears(/^Edit Bus, Yellowknife, 07:30/);
  });
});

describe('my limit and my hours', () => {
  test('what release 1.0.0 stored shows, then keeps a limit in °F and more hours across a restart', async () => {
    const disk = createDisk(readFileSync('test/client/released-1.0.0.sql', 'utf8'));
    const before = (await startApp({ url: '/plan', disk, online: false })).store.user.current().data;
    sees(/^Air limit −17°/);
    sees('3 h · daylight only · within 3 days');
    await press('Change my limit');
    await type('Limit', '-4');
    await press('Save');
    await addHours('Late shift', '5.30 pm', '0600');
    await press('Save');

    const { store } = await startApp({ url: '/plan', disk, online: false });
    hears('Edit Late shift, 5:30 PM–6:00 AM, Mon–Fri');
    hears(/^Late shift, Today, under way.*Past your limit of minus 4, Wind chill minus 27, High risk/);
    expect(store.user.current().data).toEqual({
      ...before,
      limit: { measure: 'air', valueC: -20 },
      routines: [...before.routines, expect.anything()],
    });
  });

  test('a preset names its source until it is edited, and an empty limit is refused', async () => {
    await open('/plan');
    await press('Set my limit');
    await press('Children', 'radio');
    sees(/^Canadian Paediatric Society.* −27 °C/);
    await type('Limit', '-30');
    expect(screen.queryByText(/Paediatric/)).toBeNull();
    await type('Limit', '');
    await press('Save');
    sees(/^Enter a number/);
    await press('Ski racing', 'radio');
    await press('Save');
    sees(/^Air limit −20°/);
  });

  test('removing the limit and deleting hours can both be undone', async () => {
    const routines = [school, { ...school, id: 'walk', name: 'Walk' }];
    const { ports } = await open('/plan', { stored: { limit, routines } });
    await press('Change my limit');
    await press('Remove limit');
    expect(await ports.storage.read()).toMatchObject({ limit: null });
    await press('Undo');
    await press(/^Edit School run/);
    await press('Delete');
    expect(screen.queryByText(/^School run/)).toBeNull();
    await press('Undo');
    expect(await ports.storage.read()).toMatchObject({ limit, routines });
  });

  test('each coming day has its worst exposure, and one with a missing hour is unknown', async () => {
    await open('/plan', { scene: without('11T08'), stored: { limit, routines: [school] } });
    hears(
      'School run, Friday 8 January, worst at 07:45, Past your limit of minus 27, Wind chill minus 33, High risk',
    );
    await press('Later days');
    expect(
      screen.getByLabelText('School run, Monday 11 January, No forecast for this time'),
    ).toHaveTextContent('?');
    hears(/^School run, Tuesday 12 January.*, 14 short of your limit/);
  });

  test('errors stand beside their fields, and neither leaving nor a failed write loses what was typed', async () => {
    const { disk, ports } = await open('/plan');
    await addHours(' ', '25', '8h15');
    await press('Save');
    hears('Name. Enter a name');
    hears(/^From\. Enter a time/);
    await type('Name', 'School run');
    await type('From', '745');
    await press('Friday', 'checkbox');
    await press('Cancel');
    await press('Keep editing');
    disk.failing = /insert/i;
    await press('Save');
    hears('That could not be stored on this device.');
    disk.failing = null;
    await press('Save');
    expect((await ports.storage.read()).routines).toEqual([
      { ...school, id: expect.any(String), weekdays: [1, 2, 3, 4] },
    ]);
  });

  test('under an air limit each cell shows the air, which decides', async () => {
    await open('/plan', { stored: { limit: { measure: 'air', valueC: -20 }, routines: [school] } });
    expect(screen.getByLabelText(/^School run, Friday 8/)).toHaveTextContent('Air−20°');
    await press('Later days');
    expect(screen.getByLabelText(/^School run, Monday 11/)).toHaveTextContent('Air−5°');
  });

  test('under an air limit the worst time is that of the coldest air, not of the strongest wind', async () => {
    const readingAt = (time: string) =>
      time.includes('08T08') ? { windKmh: 70 } : time.includes('08T10') && { tempC: -22, windKmh: 6 };
    const routines = [{ ...school, endMin: 660, limit: { measure: 'air', valueC: -21 } as const }];
    await open('/plan', { scene: { readingAt }, stored: { routines } });
    hears(/^School run, Friday 8 January, worst at 10:00, Past its limit/);
  });

  test('one at a saved place stays, with its age and credit, while the viewed place has no forecast', async () => {
    const routines = [
      { ...school, placeId: 'Yellowknife' },
      { ...school, id: 'walk', name: 'Walk' },
    ];
    const { disk } = await open('/plan', { stored: { limit, routines, saved: savedPlaces(YELLOWKNIFE) } });
    const offline = { disk, online: false, nowMs: NOW_MS + 3 * HOUR_MS };
    await open('/plan', { ...offline, stored: { lastViewed: IQALUIT } });
    await pass(5_000);
    hears(/^School run, Friday 8 January.*Past your limit/);
    hears(/^Walk, Friday 8 January, No forecast/);
    sees(/^Updated 3 h/);
    sees('Weather data by Open-Meteo.com');
    sees('Retry');
  });

  test('a thirteenth routine is refused with the reason, also from Undo', async () => {
    const routines = [...'abcdefghijkl'].map((id) => ({ ...school, id, name: id, weekdays: [1] }));
    const { ports } = await open('/plan', { stored: { routines } });
    await press('Add hours');
    sees('You can keep up to 12. Delete one first.');
    await press(/^Edit a,/);
    await press('Delete');
    await press('Add hours');
    await press('Run', 'radio');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await pass();
    await press('Undo');
    sees('You can keep up to 12. Delete one first.');
    expect((await ports.storage.read()).routines?.map(({ name }) => name)).toEqual([...'bcdefghijkl', 'Run']);
  });
});
