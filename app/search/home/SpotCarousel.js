import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Cover, SectionHeader, Text, Touchable } from '../../../components';
import { RADII, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useSearch } from '../SearchProvider';
import { useSpots } from '../spots/useSpots';

export function SpotCarousel() {
  const navigation = useNavigation();
  const { isMapAvailable } = useServices().device;
  const { t } = useLocalization();
  const { setSpotCode, location } = useSearch();
  const spots = useSpots();

  const mapAction = {
    icon: 'map-outline',
    label: t('search.spots.viewModes.map'),
    onPress: () => navigation.navigate('Spots', { viewMode: 'map' }),
  };
  const listAction = { label: t('search.home.allSpots'), onPress: () => navigation.navigate('Spots') };

  function showResults(spotCode) {
    setSpotCode(spotCode);
    navigation.navigate('Results');
  }

  return (
    <View>
      <SectionHeader
        title={location.position ? t('search.home.nearbySpots') : t('search.home.spots')}
        action={isMapAvailable ? mapAction : listAction}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.tiles}
      >
        {spots.map(({ code, name, caption }) => (
          <Touchable key={code} onPress={() => showResults(code)} style={styles.tile}>
            <Cover spotCode={code} style={styles.cover} />
            <Text variant="label" weight="medium">
              {name}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.caption}>
              {caption}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.lg },
  tiles: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  tile: { width: 156 },
  cover: { height: 96, marginBottom: SPACING.xs, borderRadius: RADII.card },
  caption: { minHeight: TYPOGRAPHY.caption.lineHeight },
});
