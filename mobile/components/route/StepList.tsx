import type { RouteStep } from '@pedalane/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { StepRow } from './StepRow';

interface StepListProps {
  steps: RouteStep[];
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  header?: ReactElement;
  contentContainerStyle?: ViewStyle;
}

/** Virtualized, so its parent must have a bounded height. Inside a `Sheet`, use `StepRow`. */
export function StepList({
  steps,
  selectedIndex,
  onSelect,
  header,
  contentContainerStyle,
}: StepListProps): ReactNode {
  return (
    <FlashList
      data={steps}
      ListHeaderComponent={header}
      contentContainerStyle={contentContainerStyle}
      renderItem={({ item, index }) => (
        <StepRow
          step={item}
          nextStep={steps[index + 1]}
          isSelected={index === selectedIndex}
          onPress={onSelect && (() => onSelect(index))}
        />
      )}
    />
  );
}
