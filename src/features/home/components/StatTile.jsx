import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import Text from '../../../components/Text';

function StatValues({ query, values }) {
  const { t } = useTranslation();

  if (query.data !== undefined) {
    return values.map((value) => (
      <Text key={value} variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    ));
  }

  if (query.isPaused) {
    return (
      <Text variant="label" color="secondary">
        {t('home.stats.offline')}
      </Text>
    );
  }

  if (query.isError) {
    return (
      <>
        <Text variant="label">{t('home.stats.loadFailed')}</Text>
        <Text variant="label" color="link">
          {t('home.stats.retry')}
        </Text>
      </>
    );
  }

  return (
    <Skeleton className="">
      <SkeletonBlock className="h-6 w-16" />
    </Skeleton>
  );
}

/** Shows `values` once `query` has data. After a failed first request, a tap retries it. */
export default function StatTile({
  query,
  icon,
  tone,
  label,
  values,
  isFullWidth,
  halfWidthClassName,
  onPress,
}) {
  const caption = (
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  );

  return (
    <Card
      className={isFullWidth ? 'px-4 py-3' : `gap-2 p-3.5 ${halfWidthClassName}`}
      onPress={query.isLoadingError ? () => query.refetch() : onPress}
    >
      <View className={`flex-row items-center ${isFullWidth ? 'gap-3' : 'gap-2'}`}>
        <IconTile icon={icon} tone={tone} />
        <View className={isFullWidth ? 'flex-1' : 'shrink'}>
          <StatValues query={query} values={values} />
          {isFullWidth && caption}
        </View>
      </View>
      {!isFullWidth && caption}
    </Card>
  );
}
