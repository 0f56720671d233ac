import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import Text from '../../../components/Text';
import { useIsShort } from '../../../hooks/useIsShort';

export default function CodeSkeleton() {
  const { t } = useTranslation();
  const ringClassName = useIsShort() ? 'h-28 w-28' : 'h-[168px] w-[168px]';

  return (
    <View className="gap-4">
      <Skeleton className="items-center gap-5 pt-2">
        <View className="flex-row gap-4">
          <SkeletonBlock className="h-16 w-28" />
          <SkeletonBlock className="h-16 w-28" />
        </View>
        <View className={`rounded-full border-[10px] border-border ${ringClassName}`} />
      </Skeleton>
      <Text variant="strong" color="secondary" className="text-center">
        {t('accessCodes.loading')}
      </Text>
    </View>
  );
}
