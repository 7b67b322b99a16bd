import { fireEvent, screen } from '@testing-library/react-native';

import { createSchool } from '../../../dev/testing/apiRecords';
import { createForecast, createNews } from '../../../dev/testing/feedRecords';
import { renderWithProviders } from '../../../dev/testing/render';
import { createErrorResponse, startTestSession, stubApi } from '../../../dev/testing/session';
import { setSchool } from '../../store/schoolStore';
import { WeatherNewsScreen } from './WeatherNewsScreen';

const NOW = new Date('2027-01-12T17:00:00+09:00');

function stubFeeds(forecast = createForecast('2027-01-12', NOW)) {
  return stubApi(({ path }) => ({ status: 200, data: path === '/weather' ? forecast : createNews(NOW) }));
}

function stubFailingFeeds() {
  stubApi(({ path }) =>
    path === '/weather'
      ? createErrorResponse(503, 'feed_unavailable')
      : { status: 200, data: { items: [], fetchedAt: null } },
  );
}

async function fillCaches() {
  stubFeeds();
  const view = await renderWithProviders(<WeatherNewsScreen />);
  await screen.findByText('Today in Tokyo');
  await screen.findByText('Headline 1');
  await view.unmount();
}

beforeEach(async () => {
  await startTestSession({ school: { prefecture: '東京都', forecastArea: '130010' } });
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => jest.useRealTimers());

test("it shows five days for the school's area with the credit", async () => {
  const requests = stubFeeds();
  await renderWithProviders(<WeatherNewsScreen />);

  expect(await screen.findAllByLabelText(/chance of rain/)).toHaveLength(5);
  expect(screen.getByLabelText('Tomorrow, Cloudy, high 12°, low 1°, chance of rain 20%')).toBeOnTheScreen();
  expect(screen.getByText(/出典：気象庁ホームページ/)).toBeOnTheScreen();
  expect(requests[0]?.params).toEqual({ prefecture: '東京都', forecastArea: '130010' });
});

test('without a prefecture it asks for the address and requests no forecast', async () => {
  await setSchool(createSchool());
  const requests = stubFeeds();
  await renderWithProviders(<WeatherNewsScreen />);

  await screen.findByText('Headline 1');
  expect(screen.getByText('Set school address')).toBeOnTheScreen();
  expect(requests.map((request) => request.path)).toEqual(['/news']);
});

test('failing feeds without a cache show the unavailable texts', async () => {
  stubFailingFeeds();
  await renderWithProviders(<WeatherNewsScreen />);

  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  expect(await screen.findByText('No news right now')).toBeOnTheScreen();
});

test('failing feeds show both caches with their age', async () => {
  await fillCaches();
  stubFailingFeeds();
  jest.setSystemTime(new Date('2027-01-12T17:40:00+09:00'));
  await renderWithProviders(<WeatherNewsScreen />);

  expect(await screen.findAllByText('Updated 40 minutes ago')).toHaveLength(2);
  expect(screen.getByText('Today in Tokyo')).toBeOnTheScreen();
  expect(screen.getByText('Headline 4')).toBeOnTheScreen();
});

test("an old forecast from the server's cache shows its age", async () => {
  stubFeeds(createForecast('2027-01-12', new Date('2027-01-11T12:00:00+09:00')));
  await renderWithProviders(<WeatherNewsScreen />);
  expect(await screen.findByText('Updated 1 day ago')).toBeOnTheScreen();
});

test("the previous area's cache is not shown after a move", async () => {
  await fillCaches();
  await setSchool(createSchool({ prefecture: '北海道' }));
  stubFailingFeeds();
  await renderWithProviders(<WeatherNewsScreen />);
  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
});

test('a retry loads the forecast', async () => {
  stubFailingFeeds();
  await renderWithProviders(<WeatherNewsScreen />);
  await screen.findByText('Weather unavailable');

  stubFeeds();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]!);
  expect(await screen.findByText('Today in Tokyo')).toBeOnTheScreen();
});
