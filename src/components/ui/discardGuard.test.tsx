import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { Button, FormScreen, useDiscardGuard } from '.';

function Editor({ isDirty }: { isDirty: boolean }) {
  const closeScreen = useDiscardGuard(isDirty);
  return (
    <FormScreen title="Editor">
      <Button label="Save" onPress={closeScreen} />
    </FormScreen>
  );
}

test.each([
  { isDirty: false, buttonNames: ['Back'], expectedRoute: 'Previous' },
  { isDirty: true, buttonNames: ['Back', 'Keep editing'], expectedRoute: 'Current' },
  { isDirty: true, buttonNames: ['Back', 'Discard'], expectedRoute: 'Previous' },
  { isDirty: true, buttonNames: ['Save'], expectedRoute: 'Previous' },
])(
  'with isDirty=$isDirty, $buttonNames ends on $expectedRoute',
  async ({ isDirty, buttonNames, expectedRoute }) => {
    const { navigation } = await renderWithProviders(<Editor isDirty={isDirty} />);
    for (const name of buttonNames) await pressButton(name);
    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  },
);
