import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/renderApp';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

const SCREEN_HEIGHT = 844;

async function renderSheet(props = {}) {
  const onCoveredHeightChange = jest.fn();
  await renderWithProviders(
    <Sheet onCoveredHeightChange={onCoveredHeightChange} {...props}>
      <AppText>Content</AppText>
    </Sheet>,
  );
  return { getCoveredHeight: () => onCoveredHeightChange.mock.lastCall[0] };
}

function setContentHeight(height) {
  fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height } } });
}

function getBottomSheetProps() {
  return screen.UNSAFE_getByType(BottomSheet.type).props;
}

it('grows with its content', async () => {
  const { getCoveredHeight } = await renderSheet();
  const emptyHeight = getCoveredHeight();

  setContentHeight(200);

  expect(getCoveredHeight()).toBe(emptyHeight + 200);
});

it('leaves topClearance uncovered', async () => {
  const { getCoveredHeight } = await renderSheet({ topClearance: 300 });

  setContentHeight(2000);

  expect(getCoveredHeight()).toBe(SCREEN_HEIGHT - 300);
});

it('targets the expanded snap point before its content is measured', async () => {
  await renderSheet({ collapsedContentHeight: 50 });

  expect(getBottomSheetProps().index).toBe(1);
});

it('reports the collapsed height after a drag down', async () => {
  const { getCoveredHeight } = await renderSheet({ collapsedContentHeight: 50 });
  setContentHeight(200);
  const expandedHeight = getCoveredHeight();

  act(() => getBottomSheetProps().onChange(0));

  expect(getCoveredHeight()).toBe(expandedHeight - 150);
});
