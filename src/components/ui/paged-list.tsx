import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import type { PagedAnswer } from '@/hooks/use-live';

import { CardSlice } from './card';
import { KeyboardSpacer } from './keyboard-spacer';
import { LoadFailure } from './loaded';
import { PlaceholderRows } from './placeholder-rows';

interface Props<T> {
  answer: PagedAnswer<T>;
  renderRow(row: T): ReactNode;
  /** Scrolls away with the rows. */
  lead?: ReactElement;
  whenEmpty: ReactElement;
  /** Gives each run of rows in the same group its own heading and card. */
  groups?: { of(row: T): string | null; renderHeading(group: string | null): ReactNode };
}

// By default the list would hold a visible row still, and hide a new one above it.
export const STAY_AT_OFFSET = { disabled: true };
const DRAWN_AHEAD = 200;
const idOf = (row: { id: string }): string => row.id;

/** Draws only the rows in view, and asks for the next page as the end nears. */
export function PagedList<T extends { id: string }>({
  answer,
  renderRow,
  lead,
  whenEmpty,
  groups,
}: Props<T>): ReactNode {
  const { data, failed, retry, loadMore, question } = answer;
  const rows = failed ? [] : data;
  const together = (row: T, other?: T): boolean => !!other && groups?.of(row) === groups?.of(other);
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  if (!rows && !lead) return <PlaceholderRows />;

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item, index }) => {
        const first = !together(item, rows?.[index - 1]);
        return (
          <>
            {groups && first && (
              <View style={[styles.heading, index > 0 && styles.laterHeading]}>
                {groups.renderHeading(groups.of(item))}
              </View>
            )}
            <CardSlice first={first} last={!together(item, rows?.[index + 1])}>
              {renderRow(item)}
            </CardSlice>
          </>
        );
      }}
      ListHeaderComponent={lead}
      ListHeaderComponentStyle={lead && styles.lead}
      ListEmptyComponent={
        failed ? <LoadFailure retry={retry} /> : data ? whenEmpty : <PlaceholderRows />
      }
      ListFooterComponent={KeyboardSpacer}
      drawDistance={DRAWN_AHEAD}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.lg },
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  laterHeading: { paddingTop: SPACE.xl },
  content: { paddingBottom: SIZE.addButton + SPACE.xxl },
});
