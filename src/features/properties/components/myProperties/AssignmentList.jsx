import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SectionHeader from '../../../../components/SectionHeader';
import SectionState from '../../../../components/SectionState';
import { useNow } from '../../../../hooks/useNow';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { groupAssignments } from '../../assignmentGroups';
import AssignmentRow from './AssignmentRow';
import QuotaCard from './QuotaCard';

// Anchoring would push a new reservation, which is the first row, out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

// The Ended group grows without limit, so each row is a list item that draws its part of the card.
function createListItems({ name, entries }) {
  const rowItems = entries.map((entry, index) => ({
    type: 'row',
    key: entry.assignment.id,
    groupName: name,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'header', key: name, groupName: name, rowCount: entries.length }, ...rowItems];
}

export default function AssignmentList({ assignments, visitsQuery, onRefresh }) {
  const { t } = useTranslation();
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef(null);

  useScrollToTop(listRef);

  function renderItem({ item }) {
    if (item.type === 'header') {
      return (
        <View className="py-3">
          <SectionHeader title={`${t(`properties.states.${item.groupName}`)} · ${item.rowCount}`} />
        </View>
      );
    }

    const topClassName = item.isFirst ? 'rounded-t-card border-t' : '';
    const bottomClassName = item.isLast ? 'rounded-b-card' : '';
    return (
      <View
        className={`overflow-hidden border-x border-b border-border bg-surface ${topClassName} ${bottomClassName}`}
      >
        <AssignmentRow groupName={item.groupName} entry={item.entry} now={now} />
      </View>
    );
  }

  // Without visits the Visiting group is missing, so their failure is shown too.
  const header = (
    <View className="gap-3">
      <QuotaCard />
      <SectionState query={visitsQuery} errorTitle={t('visits.loadFailed')}>
        {() => null}
      </SectionState>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={groupAssignments(assignments, visitsQuery.data ?? [], now).flatMap(createListItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerClassName="px-4 pb-10 pt-4"
    />
  );
}
