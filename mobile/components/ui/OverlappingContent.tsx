import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SIZE, SPACING } from '@/styles/theme';
import { ScrollingContent } from './ScrollingContent';

/** ScrollingContent whose first card overlaps the header, for a card too tall to stay fixed. */
export function OverlappingContent(scrollProps: ScrollViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <ScrollingContent contentContainerStyle={styles.content} {...scrollProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -SIZE.headerOverlap },
  // Cancels the top padding of ScrollingContent.
  content: { marginTop: -SPACING.md },
});
