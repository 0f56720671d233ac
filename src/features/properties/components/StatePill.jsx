import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';

const STATE_TONES = {
  available: 'success',
  unavailable: 'neutral',
  reserved: 'warning',
  marketing: 'info',
  visiting: 'highlight',
  leased: 'success',
  ended: 'neutral',
};

/** `state` is a group of My Properties, or 'available' or 'unavailable' without an assignment. */
export default function StatePill({ state }) {
  const { t } = useTranslation();

  return <Pill label={t(`properties.states.${state}`)} tone={STATE_TONES[state]} />;
}
