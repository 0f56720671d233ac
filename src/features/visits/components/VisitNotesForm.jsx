import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BackButton from '../../../components/BackButton';
import FormScreen from '../../../components/FormScreen';
import ScreenIntroduction from '../../../components/ScreenIntroduction';
import { useNow } from '../../../hooks/useNow';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { saveVisit } from '../queue/saveVisit';
import { getTypedVisit } from '../visitFormRules';
import { visitNotesSchema } from '../visitSchemas';
import { formatDayAndTime } from '../visitText';
import NotesField from './NotesField';

/** The form of a visit that is no longer scheduled. */
export default function VisitNotesForm({ visit }) {
  const { t } = useTranslation();
  const now = useNow();
  const saveMutation = useVisitMutation(saveVisit, t('visits.form.notesSaved'));
  const form = useForm({
    resolver: joiResolver(visitNotesSchema),
    defaultValues: { notes: getTypedVisit(visit).notes ?? '' },
  });

  return (
    <FormScreen
      title={t('visits.form.notesTitle')}
      leading={<BackButton isClose />}
      submitLabel={t('visits.form.saveNotes')}
      onSubmit={form.handleSubmit((fields) => saveMutation.mutate({ visit, fields }))}
      isSubmitting={saveMutation.isPending}
      hasChanges={form.formState.isDirty}
      isSaved={saveMutation.isSuccess}
    >
      <ScreenIntroduction title={visit.prospectName} message={formatDayAndTime(visit.start, now)} />
      <NotesField control={form.control} autoFocus />
    </FormScreen>
  );
}
