import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useThemeColors } from '../../../styles/theme';
import { useShareStatement } from '../hooks/useShareStatement';
import { listStatementYears } from '../periodRules';

function StatementRow({ year, isBusy, ...rowProps }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <Row
      leading={<IconTile icon="file-table-outline" tone="success" />}
      title={t('earnings.statement.year', { year })}
      subtitle={t('earnings.statement.format')}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.link} aria-hidden />
        ) : (
          <Icon name="tray-arrow-up" color="link" />
        )
      }
      aria-busy={isBusy}
      {...rowProps}
    />
  );
}

/** The header button, and its sheet with a statement to share for each year. */
export default function StatementButton({ summary }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shareMutation = useShareStatement();

  function closeSheet() {
    setIsOpen(false);
    shareMutation.reset();
  }

  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        label={t('earnings.statement.title')}
        variant="onBrand"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('earnings.statement.title')}>
        <Text color="secondary">{t('earnings.statement.message')}</Text>
        <ErrorNotice error={shareMutation.error} />
        <RowGroup>
          {listStatementYears(summary).map((year) => (
            <StatementRow
              key={year}
              year={year}
              isBusy={shareMutation.isPending && shareMutation.variables === year}
              disabled={shareMutation.isPending}
              onPress={() => shareMutation.mutate(year, { onSuccess: closeSheet })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
