import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { usePrefs } from '@/api/prefs';
import { countActiveFilters, toggleId } from '@/models/filters';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { DetailCard, OverlapCard } from '../ui/DetailCard';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveHeader } from '../ui/LiveHeader';
import { navigateBack } from '../ui/navigation';
import { useBottomClearance } from '../ui/ScrollingContent';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { useFilterSummary } from './FiltersButton';
import { filtersStyles } from './styles';
import { useFilterOptions, type FilterField } from './useFilterOptions';

const NOUNS: Record<FilterField, string> = { zoneIds: 'zone', unitIds: 'unit' };

export function FiltersScreen(): ReactNode {
  const [prefs, changePrefs] = usePrefs();
  const [field, setField] = useState<FilterField>('zoneIds');
  const [searchText, setSearchText] = useState('');
  const options = useFilterOptions(field, searchText);
  const summary = useFilterSummary();
  const paddingBottom = useBottomClearance();
  const noun = NOUNS[field];

  function switchField(newField: FilterField): void {
    setField(newField);
    setSearchText('');
  }

  const listHeader = (
    <View style={filtersStyles.listHeader}>
      <DetailCard>
        <SwitchRow
          label="Show only my calls"
          hint="Your own calls always show, whatever the filters."
          value={prefs.onlyMyCalls}
          onChange={(onlyMyCalls) => changePrefs({ onlyMyCalls })}
        />
        <Button
          label="Reset filters"
          icon={RotateCcw}
          variant="neutral"
          isDisabled={countActiveFilters(prefs) === 0}
          onPress={() => changePrefs({ zoneIds: [], unitIds: [], onlyMyCalls: false })}
        />
      </DetailCard>
      <TextField
        label={`Find a ${noun}`}
        isLabelHidden
        placeholder={`Find a ${noun}`}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      <AppText variant="caption">{`With no ${noun} chosen, every ${noun} shows. Changes are saved at once.`}</AppText>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <LiveHeader title="Filters" subtitle={summary} onBack={navigateBack} hasOverlap />
      <OverlapCard>
        <SegmentedTabs
          label="Filter by"
          value={field}
          onChange={switchField}
          segments={[
            { value: 'zoneIds', label: 'Zones', count: prefs.zoneIds.length },
            { value: 'unitIds', label: 'Units', count: prefs.unitIds.length },
          ]}
        />
      </OverlapCard>
      <View style={[layoutStyles.fill, layoutStyles.contentColumn]}>
        <FlatList
          data={options}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={`No ${noun} found`} hint="Try fewer letters." />
          }
          renderItem={({ item: { id, label, detail } }) => (
            <View style={filtersStyles.row}>
              <ChoiceRow
                role="checkbox"
                label={label}
                detail={detail}
                isChecked={prefs[field].includes(id)}
                onPress={() => changePrefs({ [field]: toggleId(prefs[field], id) })}
              />
            </View>
          )}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
