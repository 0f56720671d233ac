import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { formatPhone, normalizePhone } from '../../../utils/phone';

function ContactLine({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} color="link" />
      <Text className="min-w-0 flex-1">{text}</Text>
    </View>
  );
}

/** Shows the form's current values as a listing presents them. */
export default function ListingPreview({ agent, control }) {
  const { t } = useTranslation();
  const { phone, publicEmail } = useWatch({ control });

  return (
    <View className="gap-3">
      <SectionHeader title={t('profile.contact.previewTitle')} />
      <RowGroup>
        <Row
          leading={<Avatar name={agent.fullName} />}
          title={agent.fullName}
          subtitle={t('profile.contact.previewRole')}
        />
        <View className="gap-2.5 p-4">
          <ContactLine
            icon="phone-outline"
            text={formatPhone(normalizePhone(phone) ?? agent.phone)}
          />
          {publicEmail.trim() !== '' && (
            <ContactLine icon="email-outline" text={publicEmail.trim()} />
          )}
        </View>
      </RowGroup>
    </View>
  );
}
