import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import BackButton from '../../../components/BackButton';
import FormScreen from '../../../components/FormScreen';
import PhoneField from '../../../components/PhoneField';
import TextField from '../../../components/TextField';
import { useNow } from '../../../hooks/useNow';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { useVisits } from '../hooks/useVisits';
import { saveVisit } from '../queue/saveVisit';
import {
  buildDraftVisit,
  getEligibleProperties,
  getTypedVisit,
  toFormValues,
  toVisitFields,
} from '../visitFormRules';
import { isDeletedOnServer } from '../visitRules';
import { visitSchema } from '../visitSchemas';
import DurationField from './DurationField';
import NotesField from './NotesField';
import PropertyField from './PropertyField';
import StartFields from './StartFields';

/** The form of a new visit, prefilled from the route's `params`, or of the edited `visit`. */
export default function VisitForm({ visit, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const scrollRef = useRef(null);
  const { data: visits = [] } = useVisits();
  const { data: assignments = [] } = useAssignments();
  const saveMutation = useVisitMutation(saveVisit, t('visits.form.saved'));

  const [visitId] = useState(() => (visit && !isDeletedOnServer(visit) ? visit.id : randomUUID()));
  const [initialVisit] = useState(() =>
    visit ? getTypedVisit(visit) : buildDraftVisit(params, visits, now),
  );
  const properties = getEligibleProperties(assignments, visit);
  const context = { visitId, visit, visits, now, propertyIds: properties.map(({ id }) => id) };
  const form = useForm({
    resolver: joiResolver(visitSchema),
    context,
    defaultValues: toFormValues(initialVisit, properties),
  });

  function saveValues(values) {
    saveMutation.mutate({ visitId, visit, fields: toVisitFields(values, initialVisit.start) });
  }

  // A picker cannot take focus, which is how an invalid text field comes into view.
  function showPickerErrors(errors) {
    if (!errors.propertyId && !errors.time) return;
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: 0 });
  }

  function openSavedDay() {
    const agendaParams = { date: saveMutation.variables.fields.start };
    navigation.navigate('Tabs', { screen: 'Agenda', params: agendaParams }, { pop: true });
  }

  return (
    <FormScreen
      title={visit ? t('visits.form.editTitle') : t('visits.newVisit')}
      leading={<BackButton isClose />}
      scrollRef={scrollRef}
      submitLabel={t('visits.form.save')}
      onSubmit={() => form.handleSubmit(saveValues, showPickerErrors)()}
      isSubmitting={saveMutation.isPending}
      hasChanges={form.formState.isDirty}
      isSaved={saveMutation.isSuccess}
      onSaved={params.returnsToAgenda ? openSavedDay : undefined}
    >
      <PropertyField control={form.control} properties={properties} />
      <StartFields control={form.control} context={context} />
      <DurationField control={form.control} />
      <TextField
        control={form.control}
        name="prospectName"
        label={t('visits.form.prospectName')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('prospectPhone')}
      />
      <PhoneField
        control={form.control}
        name="prospectPhone"
        label={t('visits.form.prospectPhone')}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <NotesField control={form.control} />
    </FormScreen>
  );
}
