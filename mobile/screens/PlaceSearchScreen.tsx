import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { LocationNotice } from '@/components/planner/LocationNotice';
import { RecentDestinations } from '@/components/planner/RecentDestinations';
import { SavedPlaces } from '@/components/planner/SavedPlaces';
import { SearchResults } from '@/components/planner/SearchResults';
import { SourceChips } from '@/components/planner/SourceChips';
import { WaypointButton } from '@/components/planner/WaypointButton';
import { WaypointCard } from '@/components/planner/WaypointCard';
import { WaypointInput } from '@/components/planner/WaypointInput';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { usePageContentStyle } from '@/components/ui/Page';
import { spacing } from '@/constants/layout';
import { useCoarsePosition } from '@/lib/hooks/useCoarsePosition';
import { useLocationAccess } from '@/lib/hooks/useLocationAccess';
import { usePlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { useRiderPosition } from '@/lib/hooks/useRiderPosition';
import { useChooseWaypoint, useWaypoints } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import { getOtherField, isPlace, type WaypointField } from '@/lib/planner/place';

export function PlaceSearchScreen({
  route,
}: StaticScreenProps<{ field: WaypointField }>): ReactNode {
  const [field, setField] = useState(route.params.field);
  return <FieldSearch key={field} field={field} onFieldChange={setField} />;
}

interface FieldSearchProps {
  field: WaypointField;
  onFieldChange: (field: WaypointField) => void;
}

function FieldSearch({ field, onFieldChange }: FieldSearchProps): ReactNode {
  const navigation = useNavigation();
  const contentStyle = usePageContentStyle();
  const access = useLocationAccess() ?? 'precise';
  const { [field]: waypoint, [getOtherField(field)]: otherWaypoint } = useWaypoints();
  const chooseWaypoint = useChooseWaypoint(field);
  const riderPosition = useCoarsePosition(useRiderPosition());
  const distanceOrigin = isPlace(otherWaypoint) ? otherWaypoint : riderPosition;

  const [text, setText] = useState(isPlace(waypoint) ? waypoint.label : '');
  const [mode, setMode] = useState<'unedited' | 'typing' | 'submitted' | 'saved'>('unedited');
  const query = mode === 'typing' || mode === 'submitted' ? text : '';
  const search = usePlaceSearch(query, distanceOrigin);
  const listProps = { distanceOrigin, onChoose: chooseWaypoint };

  // The search key takes the first result of the whole text, which may not have arrived yet.
  const submittedPlace = mode === 'submitted' && !search.isSearching && search.results?.[0];
  const chooseSubmittedPlace = useEffectEvent(chooseWaypoint);
  useEffect(() => {
    if (submittedPlace) chooseSubmittedPlace(submittedPlace);
  }, [submittedPlace]);

  function renderField(renderedField: WaypointField): ReactNode {
    if (renderedField !== field) {
      return <WaypointButton field={renderedField} onPress={() => onFieldChange(renderedField)} />;
    }
    return (
      <WaypointInput
        field={field}
        text={text}
        onChangeText={(newText) => {
          setText(newText);
          setMode('typing');
        }}
        onSubmit={() => (mode === 'unedited' ? navigation.goBack() : setMode('submitted'))}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <WaypointCard
        renderField={renderField}
        leading={
          <IconButton
            icon="arrow-left"
            color="text"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <SourceChips
        field={field}
        mapCenter={isPlace(waypoint) ? waypoint : distanceOrigin}
        isSavedSelected={mode === 'saved'}
        onSavedPress={() => setMode(mode === 'saved' ? 'typing' : 'saved')}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {access !== 'precise' && mode !== 'saved' && query === '' && (
          <ListSection isPadded>
            <LocationNotice access={access} />
          </ListSection>
        )}
        {mode === 'saved' ? (
          <SavedPlaces {...listProps} />
        ) : (
          <SearchResults search={search} query={query} {...listProps} />
        )}
        <RecentDestinations {...listProps} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.xs },
  content: { gap: spacing.sm, paddingTop: 0 },
});
