import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton';
import OptionRow from '../../../../components/OptionRow';
import RowGroup from '../../../../components/RowGroup';
import Sheet from '../../../../components/Sheet';

export const DEFAULT_SORT_ORDER = 'newest';

const SORT_ORDERS = [DEFAULT_SORT_ORDER, 'rent_asc', 'rent_desc'];

export default function SortButton({ sortBy, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectSortOrder(sortOrder) {
    onChange(sortOrder);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('properties.sort.label', { order: t(`properties.sort.${sortBy}`) })}
        variant="onBrand"
        hasBadge={sortBy !== DEFAULT_SORT_ORDER}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('properties.sort.title')} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup" aria-label={t('properties.sort.title')}>
          {SORT_ORDERS.map((sortOrder) => (
            <OptionRow
              key={sortOrder}
              title={t(`properties.sort.${sortOrder}`)}
              isSelected={sortOrder === sortBy}
              onPress={() => selectSortOrder(sortOrder)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
