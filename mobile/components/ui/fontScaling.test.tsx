import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderApp';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { FloatingNotice } from './Notice';

it.each([
  { name: 'body text', expectedScale: 2, element: <AppText>Text</AppText> },
  { name: 'a title', expectedScale: 1.6, element: <AppText variant="title">Text</AppText> },
  { name: 'a main button', expectedScale: 1.3, element: <AppButton label="Text" /> },
  {
    name: 'a floating notice',
    expectedScale: 1.3,
    element: <FloatingNotice icon="check" title="Text" />,
  },
])('lets $name grow to $expectedScale times its size', async ({ element, expectedScale }) => {
  await renderWithProviders(element);

  expect(screen.getByText('Text')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
