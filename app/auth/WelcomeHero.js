import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover, IconButton, Logo, Row, Stack, Text } from '../../components';
import { SCENES } from '../../constants/scenes';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';

const SCENE_SPOT_CODE = 'dahab';
const MAX_COMPACT_WINDOW_HEIGHT = 700;

/** The text sits on an extension of the sky's darkest colour, so it keeps its contrast at any length without a scrim. */
export function WelcomeHero({ onClose }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.hero, { paddingTop: insets.top + (isCompact ? SPACING.sm : SPACING.xl) }]}>
      <Stack gap={isCompact ? 'sm' : 'lg'} style={styles.text}>
        <Row gap="md">
          <Logo />
          <Text variant="title" color="onImage" style={styles.appName}>
            {t('auth.welcome.appName')}
          </Text>
          {onClose ? <IconButton variant="onImage" icon="close" label={t('common.close')} onPress={onClose} /> : null}
        </Row>
        <Stack gap={isCompact ? 'xs' : 'sm'}>
          <Text role="heading" variant={isCompact ? 'heading' : 'display'} color="onImage">
            {t('auth.welcome.title')}
          </Text>
          <Text variant={isCompact ? 'label' : 'subheading'} weight="regular" color="onImage">
            {t('auth.welcome.subtitle')}
          </Text>
        </Stack>
      </Stack>
      <Cover spotCode={SCENE_SPOT_CODE} style={styles.scene} />
      <View style={styles.seaExtension} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, backgroundColor: SCENES[SCENE_SPOT_CODE].sky[0] },
  text: { zIndex: 1, paddingHorizontal: SPACING.xl },
  appName: { flex: 1, fontSize: 24 },
  scene: { flexGrow: 1, minHeight: 88 },
  // Keeps the panel that overlaps the hero from covering the kiter.
  seaExtension: { height: SPACING.lg, marginTop: -1, backgroundColor: SCENES[SCENE_SPOT_CODE].sea.at(-1) },
});
