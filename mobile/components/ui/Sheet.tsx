import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { useTabBarClearance } from '@/navigation/useTabBarClearance';

const SCREEN_MARGIN = spacing.sm;
const HANDLE_AREA_HEIGHT = 21;
/** Leaves room for a map's controls, its credit and Google's logo. */
const DEFAULT_TOP_CLEARANCE = 140;
/** BottomSheet runs a configuration with a `duration`, as the theme's springs have, as a timing. */
const SPRING = { mass: 1, stiffness: 400, damping: 36, overshootClamping: true };

interface SheetProps extends PropsWithChildren {
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** True in a tab screen that shows its tab bar. */
  hasTabBar?: boolean;
  /** The height at the top of the screen that the sheet never covers. */
  topClearance?: number;
  /** Lets the rider drag the sheet down until only this much of the content shows. */
  collapsedContentHeight?: number;
  /** Lets the rider drag the sheet off the screen. Called once it has gone. */
  onDismiss?: () => void;
  /** Reports the distance from the top of the resting sheet to the bottom of the screen. */
  onCoveredHeightChange?: (height: number) => void;
}

// BottomSheet takes its footer as a component, and would remount an inline one on every render.
const FooterContext = createContext<ReactNode>(null);

/** A floating sheet that is as tall as its content. It is open for as long as it is mounted. */
export function Sheet({
  footer,
  hasTabBar = false,
  topClearance,
  collapsedContentHeight,
  onDismiss,
  onCoveredHeightChange,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const { bottomMargin, bottomPadding } = useBottomSpacing(hasTabBar);
  const [contentHeight, measureContent] = useMeasuredHeight(0);
  const [footerHeight, measureFooter] = useMeasuredHeight(bottomPadding);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const frameHeight = HANDLE_AREA_HEIGHT + footerHeight;
  const maxHeight =
    screenHeight - (topClearance ?? insets.top + DEFAULT_TOP_CLEARANCE) - bottomMargin;
  const fullHeight = Math.min(frameHeight + contentHeight, maxHeight);
  const collapsedHeight = Math.min(frameHeight + (collapsedContentHeight ?? 0), fullHeight - 1);
  // BottomSheet finds its index by position, so the snap points must be distinct, and their count
  // must not change while it is mounted: it would collapse or close by itself.
  const isCollapsible = collapsedContentHeight !== undefined;
  const snapPoints = isCollapsible ? [collapsedHeight, fullHeight] : [fullHeight];
  const coveredHeight =
    (isCollapsible && isCollapsed ? collapsedHeight : fullHeight) + bottomMargin;

  useEffect(() => {
    onCoveredHeightChange?.(coveredHeight);
  }, [coveredHeight, onCoveredHeightChange]);

  const measuredFooter = (
    <View onLayout={measureFooter} style={[styles.footer, { paddingBottom: bottomPadding }]}>
      {footer}
    </View>
  );

  return (
    <FooterContext value={measuredFooter}>
      <BottomSheet
        key={snapPoints.length}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={snapPoints.length - 1}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose={onDismiss !== undefined}
        animationConfigs={SPRING}
        bottomInset={bottomMargin}
        onChange={(index) => setIsCollapsed(isCollapsible && index === 0)}
        onClose={onDismiss}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        footerComponent={SheetFooter}
        containerStyle={styles.container}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: footerHeight }}
        >
          <View onLayout={measureContent} onAccessibilityEscape={onDismiss} style={styles.content}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
  );
}

/** Ignores the empty layout of a hidden screen, so that the sheet keeps its size behind another one. */
function useMeasuredHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);

  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== 0) setHeight(layout.height);
  }

  return [height, measureHeight];
}

/** A sheet ends above a docked tab bar, and runs behind a floating tab bar or the home bar. */
function useBottomSpacing(hasTabBar: boolean): { bottomMargin: number; bottomPadding: number } {
  const { platformStyle } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();

  if (!hasTabBar)
    return { bottomMargin: SCREEN_MARGIN, bottomPadding: Math.max(insets.bottom, spacing.md) };
  if (platformStyle === 'ios')
    return { bottomMargin: SCREEN_MARGIN, bottomPadding: tabBarClearance };
  return { bottomMargin: tabBarClearance + SCREEN_MARGIN, bottomPadding: spacing.md };
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  container: { marginHorizontal: SCREEN_MARGIN, borderRadius: radii.sheet },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 8px ${colors.shadow}`,
  },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 5, borderRadius: radii.capsule, backgroundColor: colors.handle },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
}));
