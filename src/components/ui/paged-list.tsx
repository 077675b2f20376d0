import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import type { PagedAnswer } from '@/hooks/use-live';

import { CardSlice } from './card';
import { LoadFailure } from './loaded';
import { PlaceholderRows } from './placeholder-rows';

interface Props<T> {
  answer: PagedAnswer<T>;
  renderRow(row: T): ReactNode;
  /** Scrolls away with the rows. */
  lead?: ReactElement;
  whenEmpty: ReactElement;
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
}: Props<T>): ReactNode {
  const { data, failed, retry, loadMore, question } = answer;
  const rows = failed ? [] : data;
  const count = rows?.length;
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index + 1 === count}>
          {renderRow(item)}
        </CardSlice>
      )}
      ListHeaderComponent={lead}
      ListHeaderComponentStyle={lead && styles.lead}
      ListEmptyComponent={
        failed ? <LoadFailure retry={retry} /> : data ? whenEmpty : <PlaceholderRows />
      }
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
  content: { paddingBottom: SIZE.addButton + SPACE.xxl },
});
