import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LinkButton from '../../../../components/LinkButton';
import RowGroup from '../../../../components/RowGroup';
import SectionHeader from '../../../../components/SectionHeader';
import VisitRow from '../../../visits/components/VisitRow';

const COLLAPSED_ROW_COUNT = 3;

export default function VisitSection({ title, visits }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_ROW_COUNT);

  if (visits.length === 0) return null;

  const expandButton = shownVisits.length < visits.length && (
    <LinkButton
      label={t('properties.visits.showAll', { count: visits.length })}
      onPress={() => setIsExpanded(true)}
    />
  );

  return (
    <>
      <SectionHeader title={title} trailing={expandButton} />
      <RowGroup>
        {shownVisits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} hasDate hasAddress={false} />
        ))}
      </RowGroup>
    </>
  );
}
