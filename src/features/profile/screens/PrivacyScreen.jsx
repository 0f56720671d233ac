import { useTranslation } from 'react-i18next';

import ExplanationList from '../../../components/ExplanationList';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import { useAgent } from '../../../hooks/useAgent';
import ExportRow from '../components/ExportRow';
import SettingSwitchRow from '../components/SettingSwitchRow';

const DATA_KINDS = [
  { name: 'contact', icon: 'card-account-phone-outline', tone: 'info' },
  { name: 'financial', icon: 'bank-outline', tone: 'success' },
  { name: 'content', icon: 'calendar-text-outline', tone: 'highlight' },
  { name: 'telemetry', icon: 'pulse', tone: 'warning' },
];

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();

  return (
    <Screen title={t('profile.privacy.title')}>
      <ScreenScrollView>
        <SectionHeader title={t('profile.privacy.heldData')} />
        <ExplanationList keyPrefix="profile.privacy.kinds" items={DATA_KINDS}>
          <Row
            leading={<IconTile icon="text-box-outline" />}
            title={t('common.readPrivacyNotice')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </ExplanationList>
        <SectionHeader title={t('profile.privacy.choices')} />
        <RowGroup>
          {agent && (
            <SettingSwitchRow
              path="usageDataEnabled"
              leading={<IconTile icon="chart-box-outline" />}
              title={t('profile.privacy.usageData')}
              subtitle={t('profile.privacy.usageDataSubtitle')}
            />
          )}
          <ExportRow />
          <Row
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            title={t('profile.deletion.title')}
            subtitle={t('profile.deletion.subtitle')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
