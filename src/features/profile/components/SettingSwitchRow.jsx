import { Switch } from 'react-native';

import Row from '../../../components/Row';
import { useThemeColors } from '../../../styles/theme';
import { useAgentSetting } from '../hooks/useAgentSetting';

/** A row whose switch saves the agent's boolean field at `path`. */
export default function SettingSwitchRow({ path, title, ...rowProps }) {
  const colors = useThemeColors();
  const [isEnabled, saveValue] = useAgentSetting(path);

  return (
    <Row
      title={title}
      trailing={
        <Switch
          // Unlike View, Switch does not translate aria-label for the native control.
          accessibilityLabel={title}
          value={isEnabled}
          onValueChange={saveValue}
          hitSlop={10}
          thumbColor={colors['on-primary']}
          trackColor={{ false: colors['input-border'], true: colors.accent }}
          ios_backgroundColor={colors['input-border']}
          // On iOS a Switch defaults to alignSelf: 'flex-start'.
          style={{ alignSelf: 'center' }}
        />
      }
      {...rowProps}
    />
  );
}
