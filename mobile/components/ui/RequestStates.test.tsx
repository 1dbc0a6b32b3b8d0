import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderApp';

import { LoadingState } from './RequestStates';

it('lets a screen reader focus the loading state', async () => {
  await renderWithProviders(<LoadingState />);

  expect(screen.getByLabelText('Loading')).toHaveProp('accessible', true);
});
