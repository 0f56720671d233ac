import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import Notice from './Notice';

/** A compact QueryState, for one section of a screen that has other content. */
export default function SectionState({ query, errorTitle, skeleton = null, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={errorTitle}
        message={t('errors.network_error')}
      />
    );
  }

  if (query.isError) {
    return (
      <Notice
        tone="danger"
        title={errorTitle}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }

  return skeleton;
}
