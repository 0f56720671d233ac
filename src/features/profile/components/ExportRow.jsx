import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import { useThemeColors } from '../../../styles/theme';
import { useExportAccount } from '../hooks/useExportAccount';

export default function ExportRow() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { mutate: exportAccount, isPending } = useExportAccount();

  return (
    <Row
      leading={<IconTile icon="tray-arrow-down" />}
      title={t('profile.privacy.export')}
      subtitle={t('profile.privacy.exportSubtitle')}
      trailing={isPending ? <ActivityIndicator color={colors.link} aria-hidden /> : undefined}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => exportAccount()}
    />
  );
}
