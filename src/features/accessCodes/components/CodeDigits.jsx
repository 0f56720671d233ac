import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import Text from '../../../components/Text';
import { groupDigits } from '../accessCodeFormat';

const MAX_FONT_SIZE = 66;
const HORIZONTAL_PADDING = 88;
const DIGIT_WIDTH_EM = 0.68;
const SPACE_WIDTH_EM = 0.35;

/** The digits, as large as one line allows. A screen reader reads them one by one. */
export default function CodeDigits({ digits }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  const lineWidthEm = digits.length * DIGIT_WIDTH_EM + SPACE_WIDTH_EM;
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor((width - HORIZONTAL_PADDING) / lineWidthEm));

  return (
    <View
      accessible
      role="group"
      aria-label={t('accessCodes.spokenCode', { digits: [...digits].join(', ') })}
    >
      <Text
        variant="display"
        isTabular
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2), letterSpacing: 1 }}
      >
        {groupDigits(digits)}
      </Text>
    </View>
  );
}
