import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';

// A sheet's props arrive one render late, and a native wheel would spin back to the stale value.
function PickerState({ initialValue, onChange, renderPicker }) {
  const [value, setValue] = useState(initialValue);

  return renderPicker(value, (newValue) => {
    setValue(newValue);
    onChange(newValue);
  });
}

/** A sheet around `renderPicker(value, onChange)`. Each change applies at once, as on iOS. */
export default function PickerSheet({ isOpen, title, value, onChange, onClose, renderPicker }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={<Button label={t('visits.form.pickerDone')} onPress={onClose} />}
    >
      <PickerState initialValue={value} onChange={onChange} renderPicker={renderPicker} />
    </Sheet>
  );
}
