import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { buildAgendaItems, findFirstUpcomingDayIndex } from '../agendaRules';
import FailedVisitCard from './FailedVisitCard';
import FloatingButton from './FloatingButton';
import OtherFailuresNotice from './OtherFailuresNotice';
import VisitRow from './VisitRow';

function DayHeading({ day }) {
  const { t } = useTranslation();
  const dayName = formatRelativeDay(day.date, useNow(), 'weekdayLongDate');

  return (
    <SectionHeader
      title={t('visits.agenda.dayHeading', { day: dayName, count: day.visits.length })}
    />
  );
}

function renderItem({ item }) {
  return (
    <View className="pb-3">
      {item.type === 'heading' && <DayHeading day={item.day} />}
      {item.type === 'failedVisit' && <FailedVisitCard visit={item.visit} />}
      {item.type === 'visit' && (
        <Card>
          <VisitRow visit={item.visit} />
        </Card>
      )}
    </View>
  );
}

/** The visits of `days` under their headings, or the empty state. Both offer New visit. */
export default function AgendaList({ days, now, onRefresh, onShowDay, onNewVisit }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);

  const items = buildAgendaItems(days);
  const failuresNotice = <OtherFailuresNotice shownDays={days} onShowDay={onShowDay} />;
  const newVisitAction = { label: t('visits.newVisit'), icon: 'plus', onPress: onNewVisit };

  if (items.length === 0) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        {failuresNotice}
        <EmptyState
          icon="calendar-blank-outline"
          title={t('visits.agenda.emptyTitle')}
          message={t('visits.agenda.emptyMessage')}
          action={newVisitAction}
        />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        initialScrollIndex={findFirstUpcomingDayIndex(items, now)}
        // The default anchoring would keep a notice that appears above the first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={failuresNotice}
        contentContainerClassName="px-4 pb-24 pt-1"
      />
      <FloatingButton {...newVisitAction} />
    </>
  );
}
