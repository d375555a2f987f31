import { screen, within } from '@testing-library/react-native';

import { WINNIPEG } from '../forecasts';
import { press, startApp, type } from './app';

const headline = () => screen.queryByTestId('headline');
const hero = () => within(screen.getByTestId('hero'));

async function enter(temperature: string, wind: string) {
  await type('Temperature', temperature);
  await type('Wind speed', wind);
}

beforeEach(() => startApp({ url: '/calculator', online: false }));

test('acceptance check 2, calculator, basic result: offline, −20 and 30 give −33 and High', async () => {
  await enter('-20', '30');
  expect(headline()).toHaveTextContent('−33°');
  expect(hero().getByText('High risk: skin can freeze in 10–\u206030 min')).toBeVisible();
});

test('acceptance check 3, calculator, out of range: 15 °C gives the reason and no category', async () => {
  await enter('4', '40');
  expect(headline()).toHaveTextContent('−2°');
  expect(hero().getByText('Low risk')).toBeVisible();
  await enter('15', '20');
  expect(hero().getByText('Not applicable: above 10 °C')).toBeVisible();
  expect(hero().queryByText(/risk/)).toBeNull();
});

test('reasons and limits are stated in the chosen units', async () => {
  await press('°F', 'radio');
  await press('mph', 'radio');
  await enter('51', '20');
  expect(screen.getByText('Not applicable: above 50 °F')).toBeVisible();
  await enter('0', '2');
  expect(screen.getByText('Wind chill needs a wind of at least 3 mph.')).toBeVisible();
  await enter('-95', '125');
  expect(screen.getByText('Enter a value from −94 to 68 °F')).toBeVisible();
  expect(screen.getByText('Enter a value from 0 to 124.3 mph')).toBeVisible();
  expect(headline()).toBeNull();
});

test('field case: wind typed in mph is converted once, and the result rounded once', async () => {
  await press('°F', 'radio');
  await press('mph', 'radio');
  await enter('0', '15');
  expect(headline()).toHaveTextContent('−19°');
  expect(hero().getByText('High risk: skin can freeze in 10–\u206030 min')).toBeVisible();
});

test('field case: a difference is not converted like a temperature', async () => {
  await enter('-20', '30');
  await press('°F', 'radio');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('−4');
  expect(headline()).toHaveTextContent('−27°');
  expect(screen.getByText('23° colder than the air')).toBeVisible();
});

test('field case: zero has no minus, in speech either', async () => {
  await enter('5', '35');
  expect(headline()).toHaveTextContent('0°');
  await enter('-10', '20');
  await press('°F', 'radio');
  expect(headline()).toHaveTextContent('0°');
  expect(screen.getByLabelText(/^Wind chill 0 degrees Fahrenheit/)).toBeVisible();
});

test('field case: the sign button stands in for a minus key, and a lone sign is no error', async () => {
  await press('Change sign');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('−');
  expect(screen.queryByText(/Enter a number/)).toBeNull();
  await enter('20', '30');
  await press('Change sign');
  expect(headline()).toHaveTextContent('−33°');
});

test('field case: a decimal comma and a true minus are read, and letters are rejected inline', async () => {
  for (const typed of ['-12,5', '−12.5', ' - 12.5 ']) {
    await enter(typed, '+20');
    expect(headline()).toHaveTextContent('−21°');
  }
  await enter('12abc', '20');
  expect(screen.getByText(/^Enter a number/)).toBeVisible();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('12abc');
  expect(headline()).toBeNull();
});

test('typed values convert with the units, and stay unrounded until edited', async () => {
  await enter('-30', '4.8');
  await press('m/s', 'radio');
  expect(screen.getByLabelText('Wind speed')).toHaveDisplayValue('1.3');
  expect(headline()).toHaveTextContent('−35°');
  await press('km/h', 'radio');
  expect(screen.getByLabelText('Wind speed')).toHaveDisplayValue('4.8');
});

test('calm air has no wind chill but keeps its category', async () => {
  await enter('-45', '3');
  expect(headline()).toHaveTextContent('−45°');
  expect(hero().getByText('Air temperature')).toBeVisible();
  expect(hero().getByText('Wind chill not applicable: too calm')).toBeVisible();
  expect(hero().getByText('Severe risk: skin can freeze in 2–\u20605 min')).toBeVisible();
});

test('a tap on the chart fills both fields', async () => {
  await press('Air minus 30 at 40 km/h: wind chill minus 48, severe risk');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('−30');
  expect(screen.getByLabelText('Wind speed')).toHaveDisplayValue('40');
  expect(headline()).toHaveTextContent('−48°');
});

test('own speed is added as a headwind, and labelled an estimate beside the standard result', async () => {
  await enter('-20', '30');
  await press('On the move');
  await press('Cycle', 'radio');
  expect(
    screen.getByLabelText('Estimate at 20 km/h into the wind, wind chill minus 35, high risk'),
  ).toBeVisible();
  await type('Own speed', '90');
  expect(
    screen.getByLabelText(
      'Estimate at 90 km/h into the wind, wind chill minus 41, very high risk, In a wind over 50 km/h, skin can freeze sooner.',
    ),
  ).toBeVisible();
  expect(headline()).toHaveTextContent('−33°');
});

test('one tap takes the viewed place’s present values, credited until they are edited', async () => {
  const { disk } = await startApp({
    stored: { lastViewed: WINNIPEG },
    scene: { current: { tempC: -20.5, windKmh: 6.0001 } },
  });
  await startApp({ disk, url: '/calculator', online: false });
  await press('Use Winnipeg now');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('−20.5');
  expect(headline()).toHaveTextContent('−26°');
  expect(screen.getByText('Weather data by Open-Meteo.com')).toBeVisible();
  await type('Wind speed', '7');
  expect(screen.queryByText('Weather data by Open-Meteo.com')).toBeNull();
});
