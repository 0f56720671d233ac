import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import LinkButton from '../../../components/LinkButton';
import TextField from '../../../components/TextField';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

const QUICK_DURATIONS = ['15', '30', '45', '60', '90', '120'];

/** Quick choices for the duration. Other adds an input for any number of minutes. */
export default function DurationField({ control }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { value, onChange } = useController({ control, name: 'durationMin' }).field;
  const [hasCustomInitialValue] = useState(!QUICK_DURATIONS.includes(value));
  const [isInputRequested, setIsInputRequested] = useState(false);

  const label = t('visits.form.duration');
  const quickChoices = (
    <View
      role="radiogroup"
      aria-label={t('visits.form.quickDurations')}
      className={`flex-row flex-wrap ${isNarrow ? 'gap-1' : 'gap-2'}`}
    >
      {QUICK_DURATIONS.map((minutes) => (
        <Chip
          key={minutes}
          role="radio"
          aria-checked={minutes === value}
          aria-label={t('visits.form.durationChoice', { minutes })}
          label={minutes}
          isSelected={minutes === value}
          isCompact
          onPress={() => onChange(minutes)}
          className="grow"
        />
      ))}
    </View>
  );

  if (hasCustomInitialValue || isInputRequested) {
    return (
      <View className="gap-3">
        <TextField
          control={control}
          name="durationMin"
          label={label}
          hint={t('visits.form.durationHint')}
          icon="timer-outline"
          inputMode="numeric"
          returnKeyType="done"
          autoFocus={isInputRequested}
          selectTextOnFocus
        />
        {quickChoices}
      </View>
    );
  }

  return (
    <Field
      label={label}
      action={
        <LinkButton
          label={t('visits.form.otherDuration')}
          onPress={() => setIsInputRequested(true)}
        />
      }
    >
      {quickChoices}
    </Field>
  );
}
