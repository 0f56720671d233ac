import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import { formatDate } from '../../../utils/dateFormat';
import { buildTimeline } from '../applicationRules';
import TimelineStep from './TimelineStep';

function describeStep(t, { status, state, startedAt, passedAt }, { activationRequestedAt }) {
  const describeDate = (key, date) =>
    t(`application.timeline.${key}`, { date: formatDate(date, 'fullDate') });

  if (status === 'active' && state === 'current') return t('application.timeline.active.requested');
  if (!startedAt) return t(`application.timeline.${status}.upcoming`);
  if (status === 'evaluating' && passedAt) return describeDate('evaluating.passed', passedAt);
  if (status === 'training' && activationRequestedAt) {
    return describeDate('training.completed', activationRequestedAt);
  }
  return describeDate(`${status}.started`, startedAt);
}

export default function StatusTimeline({ agent }) {
  const { t } = useTranslation();
  const steps = buildTimeline(agent);

  return (
    <Card className="p-4">
      <View role="list">
        {steps.map((step, index) => (
          <TimelineStep
            key={step.status}
            state={step.state}
            title={t(`application.timeline.${step.status}.title`, { context: step.state })}
            subtitle={describeStep(t, step, agent)}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
