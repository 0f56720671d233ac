import { useTranslation } from 'react-i18next';

import { useAgent } from '../../../hooks/useAgent';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getFirstName } from '../../../utils/text';
import { getDayPeriod } from '../homeRules';

const MAX_TITLE_LENGTH = 26;
const MAX_NARROW_TITLE_LENGTH = 21;

/** Returns the header's greeting, without the first name when the header would truncate it. */
export function useGreeting(now) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  const maxLength = useIsNarrow() ? MAX_NARROW_TITLE_LENGTH : MAX_TITLE_LENGTH;
  const greeting = t(`home.greetings.${getDayPeriod(now)}`);
  const namedGreeting = t('home.namedGreeting', { greeting, name: getFirstName(agent.fullName) });
  return namedGreeting.length > maxLength ? greeting : namedGreeting;
}
