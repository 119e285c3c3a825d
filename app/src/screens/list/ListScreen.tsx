import { entryStanding, type ListGroup } from '@grocery/core/shopper/list';
import type { ListEntry } from '@grocery/core/shopper/records';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useRefresh } from '../../data/catalog/status';
import { useListActions, useListGroups } from '../../data/shopper/hooks';
import { useNow } from '../../data/use-now';
import { Screen } from '../../navigation/Screen';
import { useServices } from '../../services';
import { TermForm } from '../../terms/TermForm';
import { useUndoToast } from '../../terms/use-undo-toast';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { keyboardScrollProps } from '../../ui/keyboard';
import { space } from '../../ui/theme';
import { toastRoom, useToast } from '../../ui/Toast';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { GroupHeader } from './GroupHeader';
import { useListText } from './wording';

export function ListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const toast = useToast();
  const offerUndo = useUndoToast();
  const now = useNow();
  const refresh = useRefresh();
  const groups = useListGroups();
  const actions = useListActions();
  const listText = useListText();
  const [editedId, setEditedId] = useState<string>();
  const listRef = useRef<SectionList<ListEntry, { group: ListGroup }>>(null);
  useScrollToTop(listRef);

  const entries = groups.flatMap((group) => group.entries);
  const edited = entries.find(({ id }) => id === editedId);
  const boughtCount = entries.filter(({ bought }) => bought).length;
  // What she types here belongs to no store, and lands right under the field.
  const sections = groups
    .map((group) => ({
      key: group.storeId ?? 'any',
      group,
      data: group.storeId ? group.entries : [...group.entries].reverse(),
    }))
    .sort((a, b) => Number(a.group.storeId !== null) - Number(b.group.storeId !== null));

  function shareList(): void {
    share.text(listText(groups)).then(
      (how) => {
        if (how === 'copied') toast({ text: t('list.copied') });
      },
      () => toast({ text: t('common.shareFailed') }),
    );
  }

  return (
    <Screen
      place="tab"
      title={t('common.tabs.List')}
      actions={
        boughtCount < entries.length && (
          <IconButton glyph={Share} colour="onHeader" label={t('list.share')} onPress={shareList} />
        )
      }
      footer={
        boughtCount > 0 && (
          <Button
            small
            kind="tinted"
            label={t('list.clearBought', { number: boughtCount })}
            onPress={() =>
              offerUndo(t('list.cleared', { count: boughtCount }), actions.clearBought())
            }
          />
        )
      }
    >
      <TermForm
        label={t('list.add')}
        placeholder={t('list.add')}
        onAdd={(items) =>
          actions.saveMany(items.map(({ term, quantity }) => ({ name: term, quantity }))).refusals
        }
      />
      {entries.length === 0 ? (
        <EmptyState glyph={ListChecks} title={t('list.empty')} text={t('list.emptyHint')}>
          <Button
            label={t('list.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Deals' })}
          />
        </EmptyState>
      ) : (
        <SectionList
          {...refresh}
          {...keyboardScrollProps}
          ref={listRef}
          sections={sections}
          stickySectionHeadersEnabled
          initialNumToRender={20}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          ItemSeparatorComponent={Divider}
          renderSectionHeader={({ section }) => <GroupHeader group={section.group} />}
          renderItem={({ item }) => (
            <EntryRow entry={item} standing={entryStanding(item, now)} onEdit={setEditedId} />
          )}
        />
      )}
      {edited && <EntrySheet entry={edited} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.s },
  listContent: { paddingBottom: toastRoom },
});
