import { useState } from 'react';

import { Button, ListCard, SegmentedControl } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { useSearch } from './SearchProvider';
import { LocationPrompt } from './spots/LocationPrompt';
import { SpotMap } from './spots/SpotMap';
import { SpotRow } from './spots/SpotRow';
import { useSpots } from './spots/useSpots';

const VIEW_MODES = ['list', 'map'];

/** The optional route parameter `viewMode` is 'list' or 'map'. */
export function SpotsScreen({ navigation, route }) {
  const { isMapAvailable } = useServices().device;
  const { t } = useLocalization();
  const { spotCode, setSpotCode, location } = useSearch();
  const spots = useSpots();
  const [viewMode, setViewMode] = useState(route.params?.viewMode ?? 'list');
  // Several markers overlap at the scale of the coast, so a tap previews its spot instead of leaving the screen.
  const [previewedSpotCode, setPreviewedSpotCode] = useState(spotCode);
  const isMapShown = isMapAvailable && viewMode === 'map';
  const orderLabel = location.position ? t('search.spots.byDistance') : t('search.spots.byName');

  function showResults(selectedSpotCode) {
    setSpotCode(selectedSpotCode);
    // popTo replaces this screen, unless Results is already below it in the stack.
    navigation.popTo('Results');
  }

  const mapFooter = (
    <>
      <SpotRow spot={spots.find(({ code }) => code === previewedSpotCode)} />
      <Button label={t('search.filters.show')} onPress={() => showResults(previewedSpotCode)} />
    </>
  );

  return (
    <AppScreen
      header={<BackHeader title={t('search.spots.title')} subtitle={isMapShown ? null : orderLabel} />}
      footer={isMapShown ? mapFooter : null}
    >
      {isMapAvailable ? (
        <SegmentedControl
          options={VIEW_MODES.map((value) => ({ value, label: t(`search.spots.viewModes.${value}`) }))}
          value={viewMode}
          onChange={setViewMode}
        />
      ) : null}
      {isMapShown ? (
        <SpotMap spots={spots} selectedSpotCode={previewedSpotCode} onSelect={setPreviewedSpotCode} />
      ) : (
        <>
          <LocationPrompt />
          <ListCard>
            {spots.map((spot) => (
              <SpotRow
                key={spot.code}
                spot={spot}
                isSelected={spot.code === spotCode}
                onPress={() => showResults(spot.code)}
              />
            ))}
          </ListCard>
        </>
      )}
    </AppScreen>
  );
}
