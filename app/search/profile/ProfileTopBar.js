import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { ProfileMenu } from './ProfileMenu';

/** Not a menu option: iOS would present the share sheet from the menu's Modal while that is being dismissed. */
function ShareButton({ provider }) {
  const { device } = useServices();
  const { t } = useLocalization();

  function shareProfile() {
    const message = t('profile.menu.shareMessage', { name: provider.displayName });
    device.share({ message, url: device.createLink(`providers/${provider.id}`) });
  }

  return <IconButton variant="onImage" icon="share-outline" label={t('profile.menu.share')} onPress={shareProfile} />;
}

/** Floats above the cover. With `isOpaque`, once the cover has scrolled away, it gains a background and the name. */
export function ProfileTopBar({ provider, isOpaque }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { uid } = useAuth();
  const { colors } = useTheme();
  const { t } = useLocalization();
  const opaqueStyle = { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border };

  return (
    <Row
      gap="sm"
      justify="between"
      style={[styles.bar, { paddingTop: insets.top + SPACING.xs }, isOpaque && opaqueStyle]}
    >
      <IconButton variant="onImage" icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      {isOpaque ? (
        <Text variant="subheading" numberOfLines={1}>
          {provider.displayName}
        </Text>
      ) : null}
      <Row gap="sm">
        <ShareButton provider={provider} />
        {uid === provider.id ? null : <ProfileMenu provider={provider} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
