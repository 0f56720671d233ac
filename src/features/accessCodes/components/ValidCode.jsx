import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsShort } from '../../../hooks/useIsShort';
import { showSuccessToast } from '../../../utils/toast';
import { isUpcoming } from '../../visits/visitRules';
import { formatValidity } from '../accessCodeFormat';
import { copyAccessCode } from '../codeClipboard';
import { useCodeRefresh } from '../hooks/useCodeRefresh';
import CodeDigits from './CodeDigits';
import CodeNotice from './CodeNotice';
import CountdownRing from './CountdownRing';

function getRefreshHintKey({ isVisitOver, refreshesRemaining, isOnline }) {
  if (isVisitOver) return 'accessCodes.hints.visitOver';
  if (refreshesRemaining === 0) return 'accessCodes.hints.limitReached';
  return isOnline ? 'accessCodes.hints.refreshesLeft' : 'accessCodes.hints.offline';
}

export default function ValidCode({ visit, entry, now, onCheckCode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShort = useIsShort();
  const { refreshCode, isRefreshing, error } = useCodeRefresh(entry);

  const { code, validFrom, validTo, refreshesRemaining } = entry.accessCode;
  const isVisitOver = !isUpcoming(visit, now);
  const hintKey = getRefreshHintKey({ isVisitOver, refreshesRemaining, isOnline });

  async function copyCode() {
    await copyAccessCode(entry.accessCode);
    showSuccessToast(t('accessCodes.copied'));
  }

  return (
    <View className={isShort ? 'gap-2.5' : 'gap-4'}>
      <CodeDigits digits={code} />
      <CodeNotice visit={visit} entry={entry} refreshError={error} onCheckCode={onCheckCode} />
      <CountdownRing validFrom={validFrom} validTo={validTo} now={now} />
      <Text variant="strong" isTabular className="text-center">
        {formatValidity(entry.accessCode)}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('accessCodes.copy')}
          icon="content-copy"
          onPress={copyCode}
          className="min-w-[47%] grow"
        />
        <Button
          label={t('accessCodes.refresh')}
          icon="refresh"
          variant="secondary"
          isBusy={isRefreshing}
          isDisabled={isVisitOver || refreshesRemaining === 0}
          onPress={refreshCode}
          className="min-w-[47%] grow"
        />
      </View>
      <Text variant="caption" color="secondary" className="text-center">
        {t(hintKey, { count: refreshesRemaining })}
      </Text>
    </View>
  );
}
