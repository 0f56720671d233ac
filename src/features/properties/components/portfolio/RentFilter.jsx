import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import TextField from '../../../../components/TextField';
import { formatNumber } from '../../../../utils/numberFormat';
import { useFilterOptions } from '../../hooks/usePortfolio';
import { formatRentRange } from '../../propertyFormat';
import { rentRangeSchema } from '../../rentRangeSchema';
import FilterActions from './FilterActions';
import FilterChip from './FilterChip';

function createFormValues({ rentMin, rentMax }) {
  const formatRent = (rent) => (rent === undefined ? '' : formatNumber(rent));
  return { rentMin: formatRent(rentMin), rentMax: formatRent(rentMax) };
}

function replaceRentRange(filters, { rentMin, rentMax }) {
  return { ...filters, rentMin, rentMax };
}

export default function RentFilter({ filters, onChange }) {
  const { t } = useTranslation();
  const { data: filterOptions } = useFilterOptions();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: joiResolver(rentRangeSchema),
    defaultValues: createFormValues(filters),
  });
  const draft = rentRangeSchema.validate(useWatch({ control: form.control }));
  const currency = filterOptions?.currency;

  function openSheet() {
    form.reset(createFormValues(filters));
    setIsOpen(true);
  }

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function applyRange(range) {
    onChange(replaceRentRange(filters, range));
    closeSheet();
  }

  const submitForm = form.handleSubmit(applyRange);
  const clearRange = () => applyRange({});

  return (
    <>
      <FilterChip
        name={t('properties.filters.rent')}
        valueLabel={formatRentRange(filters, currency)}
        onPress={openSheet}
        onClear={clearRange}
      />
      <Sheet
        isOpen={isOpen}
        title={t('properties.monthlyRent')}
        onClose={closeSheet}
        footer={
          <FilterActions
            draftFilters={draft.error ? null : replaceRentRange(filters, draft.value)}
            onApply={submitForm}
            onClear={clearRange}
          />
        }
      >
        {Boolean(filterOptions?.rentMax) && (
          <Text color="secondary">
            {t('properties.filters.rentHint', { range: formatRentRange(filterOptions, currency) })}
          </Text>
        )}
        <View className="flex-row gap-3 pb-2">
          {['rentMin', 'rentMax'].map((name) => (
            <TextField
              key={name}
              control={form.control}
              name={name}
              label={t(`properties.filters.${name}`)}
              placeholder={t('properties.filters.any')}
              inputMode="decimal"
              returnKeyType="done"
              onSubmitEditing={submitForm}
              trailing={
                <Text variant="detail" color="secondary" className="pr-3">
                  {currency}
                </Text>
              }
              className="flex-1"
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
