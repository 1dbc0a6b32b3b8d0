import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@/test/renderApp';

import { ListRow } from './ListRow';

it.each([
  { fontScale: 1, expectedLimit: 2 },
  { fontScale: 2, expectedLimit: undefined },
])(
  'has the line limit $expectedLimit at font scale $fontScale',
  async ({ fontScale, expectedLimit }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await renderWithProviders(<ListRow title="Harbour Road" />);

    expect(screen.getByText('Harbour Road').props.numberOfLines).toBe(expectedLimit);
  },
);
