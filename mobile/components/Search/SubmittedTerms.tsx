import type { SearchQuery } from '@watchlamp/contract/search';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeSearch } from '@/models/search';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE, SPACING } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

/** Replaces the fields after a search, which leaves the screen to the results. */
export function SubmittedTerms({
  query,
  onEdit,
}: {
  query: SearchQuery;
  onEdit: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const terms = describeSearch(query);
  return (
    <Touchable
      aria-label={`Edit search: ${terms}`}
      onPress={onEdit}
      style={[layoutStyles.row, styles.row]}
    >
      <Search size={SIZE.smallIcon} color={colors.secondaryText} />
      <AppText
        variant="strong"
        maxScale={MAX_TEXT_SCALE.bar}
        numberOfLines={3}
        style={layoutStyles.fill}
      >
        {terms}
      </AppText>
      <AppText variant="control" color={colors.accent} maxScale={MAX_TEXT_SCALE.bar}>
        Edit
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm, marginVertical: -SPACING.xs },
});
