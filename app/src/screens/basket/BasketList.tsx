import type { BasketItem } from '@grocery/core/shopper/records';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useBasketActions } from '../../data/shopper/hooks';
import { playHaptic } from '../../ui/haptics';
import { keyboardScrollProps } from '../../ui/keyboard';
import { toastRoom } from '../../ui/Toast';
import { BasketRow } from './BasketRow';

interface Props {
  basket: BasketItem[];
  /** The terms that she has just added. */
  landing: readonly string[] | undefined;
  /** Called once she has had time to see them. */
  onLanded: () => void;
  footer: ReactElement | null;
  onEdit: (id: string) => void;
}

const landingMs = 1500;
const idOf = ({ id }: BasketItem) => id;

export function BasketList({ basket, landing, onLanded, footer, onEdit }: Props) {
  const { move } = useBasketActions();
  const listRef = useRef<FlatList<BasketItem>>(null);
  useScrollToTop(listRef);
  const lastId = basket.at(-1)?.id;
  const [seenLastId, setSeenLastId] = useState<string>();
  useEffect(() => {
    if (!landing || seenLastId !== lastId) return;
    const timer = setTimeout(onLanded, landingMs);
    return () => clearTimeout(timer);
  }, [landing, onLanded, seenLastId, lastId]);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<BasketItem>) => (
      <BasketRow
        item={item}
        marked={isActive || landing?.includes(item.term) === true}
        onDrag={drag}
        onEdit={onEdit}
      />
    ),
    [landing, onEdit],
  );
  // A new term comes into view, and the footer stays under her thumb while rows land above it.
  const followsEnd = basket.length > 0 && (landing !== undefined || footer !== null);
  return (
    <DraggableFlatList
      {...keyboardScrollProps}
      ref={listRef}
      data={basket}
      keyExtractor={idOf}
      renderItem={renderItem}
      onDragBegin={() => playHaptic('dragStart')}
      onPlaceholderIndexChange={() => playHaptic('reorder')}
      onDragEnd={({ from, to }) => {
        const item = basket[from];
        if (item) move(item.id, to);
      }}
      onContentSizeChange={(_, height) => {
        if (followsEnd) listRef.current?.scrollToOffset({ offset: height, animated: false });
      }}
      onViewableItemsChanged={({ viewableItems }) => {
        if (viewableItems.some(({ key }) => key === lastId)) setSeenLastId(lastId);
      }}
      // Without a distance, the drag gesture would take swipes and scrolling too.
      activationDistance={16}
      // In a browser, the library's scrolling at the edges loses the dragged row's place.
      autoscrollSpeed={Platform.select({ web: 0 })}
      initialNumToRender={14}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.grow}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={footer ? styles.grow : styles.clearOfToast}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  clearOfToast: { paddingBottom: toastRoom },
});
