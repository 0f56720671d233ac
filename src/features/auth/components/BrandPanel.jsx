import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import brandMark from '../../../../assets/images/mark.svg';
import welcomePhoto from '../../../../assets/images/welcome.webp';
import BrandGradient from '../../../components/BrandGradient';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useIsShort } from '../../../hooks/useIsShort';
import { SHADOWS } from '../../../styles/theme';

/** On a short phone, a notice below the panel (`hasNotice`) takes the introduction's space. */
export default function BrandPanel({ hasNotice }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();

  return (
    <BrandGradient
      className="flex-1 overflow-hidden rounded-b-[32px]"
      style={{ paddingTop: insets.top }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-5 px-6 pb-7 pt-4"
      >
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-[10px] bg-on-primary">
            <Image source={brandMark} accessibilityLabel="" className="h-7 w-7" />
          </View>
          <Text variant="title" color="on-primary">
            {t('common.appName')}
          </Text>
        </View>

        <View className="min-h-32 grow">
          <Image
            source={welcomePhoto}
            accessibilityLabel=""
            className="min-h-16 flex-1 rounded-sheet"
          />
          {!isShort && (
            <View
              className="-mt-10 ml-4 w-[270px] max-w-[92%] rounded-card bg-surface"
              style={SHADOWS.floating}
            >
              <Row
                leading={<IconTile icon="key-variant" tone="success" />}
                title={t('auth.welcome.badgeTitle')}
                subtitle={t('auth.welcome.badgeSubtitle')}
              />
            </View>
          )}
        </View>

        <View className="gap-3">
          <Text role="heading" variant="display" color="on-primary">
            {t('auth.welcome.headline')}
          </Text>
          {!(isShort && hasNotice) && (
            <Text variant="input" color="on-primary-secondary">
              {t('auth.welcome.introduction')}
            </Text>
          )}
        </View>
      </ScrollView>
    </BrandGradient>
  );
}
