import { screen, within } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { renderApp, renderWithProviders } from '@/test/renderApp';
import { pressButton, selectTab } from '@/test/userActions';

it('opens on the Map tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('selects the tab that is pressed', async () => {
  await renderApp();

  await selectTab('Profile');

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

it("gives the tab bar the role that the platform's screen reader announces", async () => {
  const { platformStyle } = await renderApp();

  const props = platformStyle === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
  expect(within(screen.UNSAFE_getByProps(props)).getAllByRole('tab')).toHaveLength(3);
});

it('renders again after a render error when the rider retries', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const FailingContent = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderWithProviders(<FailingContent />);
  FailingContent.mockImplementation(() => <AppText>Recovered</AppText>);

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
