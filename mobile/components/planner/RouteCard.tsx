import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LaneBar } from '@/components/route/LaneBar';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { joinFacts } from '@/lib/format/facts';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { formatRouteTexts, type RouteTexts } from '@/lib/planner/formatRouteTexts';
import type { RankedRoute } from '@/lib/planner/rankRoutes';
import { sumSectionsByKind } from '@/lib/route/laneSections';

import { RouteWarnings } from './RouteWarnings';

/** Fits "100% on bike lanes", so that the bars of all cards have one length. */
const LANE_SHARE_WIDTH = 132;
const MIN_BAR_WIDTH = 80;

interface RouteCardProps {
  route: RankedRoute;
  /** True for a narrow card that stands beside the others. */
  isCompact: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteCard({ route, isCompact, isSelected, onPress }: RouteCardProps): ReactNode {
  const styles = useStyles();
  const texts = formatRouteTexts(route, useDistanceUnits());
  const Content = isCompact ? CompactContent : WideContent;
  return (
    <PressTarget
      role="radio"
      aria-checked={isSelected}
      aria-label={texts.description}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <Content route={route} texts={texts} />
      <RouteWarnings warnings={route.option.routeWarnings} />
    </PressTarget>
  );
}

interface ContentProps {
  route: RankedRoute;
  texts: RouteTexts;
}

function WideContent({ route: { sections }, texts }: ContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText variant="figure">{texts.duration}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {joinFacts([texts.distance, texts.extraTime])}
          </AppText>
        </View>
        {texts.badges.map((badge) => (
          <StatusLabel key={badge} label={badge} />
        ))}
      </View>
      <View style={styles.row}>
        {sections && <LaneBar sections={sumSectionsByKind(sections)} style={styles.wideBar} />}
        <AppText
          variant={sections ? 'secondaryStrong' : 'secondary'}
          color={sections ? 'text' : 'secondaryText'}
          style={styles.laneShare}
        >
          {texts.laneShare}
        </AppText>
      </View>
    </>
  );
}

function CompactContent({ route: { sections }, texts }: ContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText variant="bodyStrong">{texts.duration}</AppText>
      <AppText variant="caption" color="secondaryText">
        {texts.distance}
      </AppText>
      {sections && <LaneBar sections={sumSectionsByKind(sections)} style={styles.compactBar} />}
      <AppText variant={sections ? 'captionStrong' : 'caption'}>{texts.shortLaneShare}</AppText>
      {texts.badges.map((badge) => (
        <AppText key={badge} variant="captionStrong" color="accent">
          {badge}
        </AppText>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.smd,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  compact: { flex: 1, gap: 0, paddingHorizontal: 7 },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  wideBar: { flexGrow: 1, flexBasis: MIN_BAR_WIDTH },
  compactBar: { marginVertical: spacing.xs },
  laneShare: { minWidth: LANE_SHARE_WIDTH, flexShrink: 1, textAlign: 'right' },
}));
