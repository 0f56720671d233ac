import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import Icon from '../components/Icon';
import Text from '../components/Text';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { SHADOWS } from '../styles/theme';

const TABS = {
  Home: { labelKey: 'home.title', icon: 'home-outline', selectedIcon: 'home' },
  Portfolio: {
    labelKey: 'properties.title',
    icon: 'home-search-outline',
    selectedIcon: 'home-search',
  },
  Agenda: { labelKey: 'visits.title', icon: 'calendar-month', isRaised: true },
  MyProperties: {
    labelKey: 'assignments.title',
    icon: 'office-building-outline',
    selectedIcon: 'office-building',
  },
  Earnings: { labelKey: 'earnings.title', icon: 'wallet-outline', selectedIcon: 'wallet' },
};

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const color = isSelected ? 'link' : 'tertiary';

  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      // The label does not scale, so with large text iOS shows it enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(tab.labelKey)}
      onPress={onPress}
      className={`items-center justify-end gap-0.5 pb-1.5 active:opacity-70 ${tab.isRaised ? '-mt-7' : 'grow'}`}
    >
      {tab.isRaised ? (
        <View
          style={SHADOWS.floating}
          className="h-[62px] w-[62px] items-center justify-center rounded-full border-4 border-surface bg-primary"
        >
          <Icon name={tab.icon} size={26} color="on-primary" />
        </View>
      ) : (
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={26} color={color} />
      )}
      <Text variant="tab" color={color} allowFontScaling={false} className="tracking-tight">
        {t(tab.labelKey, { context: isNarrow ? 'narrow' : undefined })}
      </Text>
    </Pressable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  const [home, portfolio, agenda, myProperties, earnings] = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tab={TABS[route.name]}
      isSelected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ));

  // Two halves of equal width keep Agenda centered, while a long label takes the width it needs.
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-1 flex-row">{[home, portfolio]}</View>
      {agenda}
      <View className="flex-1 flex-row">{[myProperties, earnings]}</View>
    </View>
  );
}
