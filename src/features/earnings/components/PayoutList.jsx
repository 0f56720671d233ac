import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { formatDate } from '../../../utils/dateFormat';
import PayoutRow from './PayoutRow';
import PayoutSheet from './PayoutSheet';

export default function PayoutList({ period, lines }) {
  const { t } = useTranslation();
  // `lineId` outlives `isOpen`, so the sheet keeps its content while it closes.
  const [{ lineId, isOpen }, setSheetState] = useState({ lineId: null, isOpen: false });
  const selectedLine = lines.find((line) => line.id === lineId);

  if (lines.length === 0) {
    return (
      <Card>
        <Row
          leading={<IconTile icon="calendar-blank-outline" />}
          title={t('earnings.month.emptyTitle', { month: formatDate(period, 'month') })}
          subtitle={t('earnings.month.emptyMessage')}
        />
      </Card>
    );
  }

  return (
    <>
      <RowGroup>
        {lines.map((line) => (
          <PayoutRow
            key={line.id}
            line={line}
            onPress={() => setSheetState({ lineId: line.id, isOpen: true })}
          />
        ))}
      </RowGroup>
      {selectedLine && (
        <PayoutSheet
          line={selectedLine}
          isOpen={isOpen}
          onClose={() => setSheetState({ lineId, isOpen: false })}
        />
      )}
    </>
  );
}
