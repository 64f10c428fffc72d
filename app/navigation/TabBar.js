import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { useUnreadMessageCount } from '../chat/useUnreadMessageCount';
import { useUnreadNoticeCount } from '../notices/useUnreadNoticeCount';

function TabButton({ tab, isSelected, unreadCount, onPress }) {
  const { t } = useLocalization();
  const label = t(tab.labelKey);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? t('common.tabWithUnread', { tab: label, unreadCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs, selectedIndex, bottomInset, onSelect }) {
  const { colors } = useTheme();
  const unreadCounts = { Chats: useUnreadMessageCount(), Notices: useUnreadNoticeCount() };

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottomInset, backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === selectedIndex}
          unreadCount={unreadCounts[tab.name]}
          onPress={() => onSelect(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  badge: { position: 'absolute', top: -SPACING.xs, start: SPACING.lg },
  label: { fontSize: 11, lineHeight: 14 },
});
