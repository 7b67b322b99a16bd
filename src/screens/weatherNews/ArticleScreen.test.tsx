import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { ArticleScreen } from './ArticleScreen';

beforeEach(() =>
  renderWithProviders(<ArticleScreen />, { routeParams: { url: 'https://news.test/1', title: 'Headline' } }),
);

test('a spinner shows until the page has loaded', async () => {
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await fireEvent(screen.getByLabelText('Headline'), 'load');
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a page that failed can be loaded again', async () => {
  await fireEvent(screen.getByLabelText('Headline'), 'error');
  expect(screen.getByText("Couldn't open this article")).toBeOnTheScreen();

  await pressButton('Try again');
  expect(screen.getByLabelText('Headline')).toBeOnTheScreen();
});
