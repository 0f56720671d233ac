import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../../components/Chip';
import SectionState from '../../../../components/SectionState';
import Sheet from '../../../../components/Sheet';
import Skeleton from '../../../../components/Skeleton';
import SkeletonBlock from '../../../../components/SkeletonBlock';
import { useFilterOptions } from '../../hooks/usePortfolio';
import FilterActions from './FilterActions';
import FilterChip from './FilterChip';

const SKELETON_CHIP_WIDTHS = ['w-16', 'w-32', 'w-24', 'w-20', 'w-28'];

/** The chip and sheet that set `filters[filterKey]` to one of the options under `optionsKey`. */
export default function ChoiceFilter({
  filterKey,
  optionsKey,
  formatOption = String,
  filters,
  onChange,
}) {
  const { t } = useTranslation();
  const optionsQuery = useFilterOptions();
  const value = filters[filterKey];
  const name = t(`properties.filters.${filterKey}`);
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openSheet() {
    setDraftValue(value);
    setIsOpen(true);
  }

  function applyValue(nextValue) {
    onChange({ ...filters, [filterKey]: nextValue });
    setIsOpen(false);
  }

  const clearValue = () => applyValue(undefined);

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={value === undefined ? null : formatOption(value)}
        onPress={openSheet}
        onClear={clearValue}
      />
      <Sheet
        isOpen={isOpen}
        title={name}
        onClose={() => setIsOpen(false)}
        footer={
          <FilterActions
            draftFilters={{ ...filters, [filterKey]: draftValue }}
            onApply={() => applyValue(draftValue)}
            onClear={clearValue}
          />
        }
      >
        <SectionState
          query={optionsQuery}
          errorTitle={t('properties.filters.loadFailed')}
          skeleton={
            <Skeleton className="flex-row flex-wrap gap-2 pb-2">
              {SKELETON_CHIP_WIDTHS.map((widthClassName) => (
                <SkeletonBlock key={widthClassName} className={`h-target ${widthClassName}`} />
              ))}
            </Skeleton>
          }
        >
          {(filterOptions) => (
            <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-2 pb-2">
              {[undefined, ...filterOptions[optionsKey]].map((option) => (
                <Chip
                  key={option ?? ''}
                  role="radio"
                  aria-checked={option === draftValue}
                  isSelected={option === draftValue}
                  label={option === undefined ? t('properties.filters.any') : formatOption(option)}
                  onPress={() => setDraftValue(option)}
                  className="max-w-full"
                />
              ))}
            </View>
          )}
        </SectionState>
      </Sheet>
    </>
  );
}
