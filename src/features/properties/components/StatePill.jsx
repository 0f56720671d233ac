import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';

const STATE_TONES = {
  available: 'success',
  unavailable: 'neutral',
  reserved: 'warning',
  marketing: 'info',
  leased: 'success',
  ended: 'neutral',
};

/** `state` is an assignment's state, or 'available' or 'unavailable' when there is none. */
export default function StatePill({ state }) {
  const { t } = useTranslation();

  return <Pill label={t(`properties.states.${state}`)} tone={STATE_TONES[state]} />;
}
