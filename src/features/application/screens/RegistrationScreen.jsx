import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../../components/FormScreen';
import PhoneField from '../../../components/PhoneField';
import ProfileButton from '../../../components/ProfileButton';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import TextField from '../../../components/TextField';
import { useMutationForm } from '../../../hooks/useMutationForm';
import CityField from '../components/CityField';
import ConsentField from '../components/ConsentField';
import { useRegisterAgent } from '../hooks/useRegisterAgent';
import { registrationSchema } from '../registrationSchema';

const EMPTY_REGISTRATION = {
  fullName: '',
  phone: '',
  city: '',
  experienceYears: '',
  licenceNo: '',
  consent: false,
};

export default function RegistrationScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);

  // An invalid text input scrolls into view by taking the focus, which a checkbox cannot do.
  function revealConsentError(errors) {
    if (Object.keys(errors).every((name) => name === 'consent')) scrollRef.current.scrollToEnd();
  }

  const { form, submitProps, getNextFieldProps } = useMutationForm({
    schema: registrationSchema,
    defaultValues: EMPTY_REGISTRATION,
    mutation: useRegisterAgent(),
    onInvalid: revealConsentError,
  });

  return (
    <FormScreen
      title={t('application.registration.title')}
      leading={<ProfileButton />}
      submitLabel={t('application.registration.submit')}
      scrollRef={scrollRef}
      {...submitProps}
    >
      <ScreenIntroduction
        title={t('application.registration.heading')}
        message={t('application.registration.introduction')}
      />
      <TextField
        control={form.control}
        name="fullName"
        label={t('application.registration.fullName')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('phone')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('application.registration.phone')}
        autoComplete="tel"
        {...getNextFieldProps('city')}
      />
      <CityField
        control={form.control}
        name="city"
        label={t('application.registration.city')}
        onSelectSuggestion={(city) => form.setValue('city', city, { shouldValidate: true })}
        {...getNextFieldProps('experienceYears')}
      />
      <TextField
        control={form.control}
        name="experienceYears"
        label={t('application.registration.experience')}
        icon="briefcase-outline"
        inputMode="numeric"
        {...getNextFieldProps('licenceNo')}
      />
      <TextField
        control={form.control}
        name="licenceNo"
        label={t('application.registration.licence')}
        icon="card-account-details-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ConsentField control={form.control} name="consent" />
    </FormScreen>
  );
}
