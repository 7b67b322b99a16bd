import '@shopify/flash-list/jestSetup';

import { render, screen } from '@testing-library/react-native';

import { List } from './List';
import { Text } from './Text';

// The fault is in the real library, which the other tests replace.
jest.unmock('@shopify/flash-list');

const renderNames = (names: string[]) => <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

it('ignores the late layout event of a row that was removed', async () => {
  await render(renderNames(['Aoki', 'Baba', 'Chiba']));
  const { onLayout } = screen.getByText('Chiba').parent!.props;

  await screen.rerender(renderNames(['Aoki']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 20 } } })).not.toThrow();
});
