import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { MAX_MEETING_NOTE_LENGTH } from '../../../functions/domain/limits';
import { getDistanceKm, getSpot } from '../../../functions/domain/spots';
import { FormSection } from './FormSection';
import { LocationButton } from './LocationButton';

const MAX_EXPECTED_DISTANCE_KM = 10;

function DistanceWarning({ pin, spot }) {
  const { t } = useLocalization();
  const distanceKm = Math.round(getDistanceKm(pin, spot));
  if (distanceKm <= MAX_EXPECTED_DISTANCE_KM) return null;
  const message = t('offers.meetingPoint.farFromSpot', { distanceKm, spot: t(`catalog.spots.${spot.code}`) });
  return <Banner tone="warning" message={message} />;
}

/** Needs a `spotCode` in `form`, and the same value as its `key`, so that the map recentres on a new spot. */
export function MeetingPointSection({ form }) {
  const { MapView, isMapAvailable } = useServices().device;
  const { t, isolateLtr } = useLocalization();
  const { isDark } = useTheme();
  const spot = getSpot(form.values.spotCode);
  const { lat, lng } = form.values.meetingPoint;
  const pin = lat === null ? null : { lat, lng };
  // Not derived from the pin: the camera resets whenever `center` changes.
  const [center, setCenter] = useState(pin ?? spot);

  function movePin(position) {
    form.setValues((values) => ({ ...values, meetingPoint: { ...values.meetingPoint, ...position } }));
  }

  function movePinAndCamera(position) {
    movePin(position);
    setCenter(position);
  }

  function getHint() {
    if (isMapAvailable) return pin ? t('offers.meetingPoint.pinned') : t('offers.meetingPoint.tapMap');
    if (!pin) return t('offers.meetingPoint.noMap');
    return t('offers.meetingPoint.coordinates', { coordinates: isolateLtr(`${lat.toFixed(5)}, ${lng.toFixed(5)}`) });
  }

  return (
    <FormSection
      title={t('offers.fields.meetingPoint')}
      hint={getHint()}
      error={form.getFieldError('meetingPoint.lat') && t('offers.meetingPoint.required')}
    >
      {isMapAvailable ? (
        <Card padding="none">
          <MapView
            isInteractive
            scale="beach"
            center={center}
            markers={pin ? [{ id: 'meetingPoint', ...pin }] : []}
            isDark={isDark}
            accessibilityLabel={t('offers.fields.meetingPoint')}
            onMapPress={movePin}
            style={styles.map}
          />
        </Card>
      ) : null}
      {pin ? <DistanceWarning pin={pin} spot={spot} /> : null}
      <LocationButton onLocate={movePinAndCamera} />
      <TextField
        label={t('offers.meetingPoint.note')}
        placeholder={t('offers.meetingPoint.notePlaceholder')}
        characterLimit={MAX_MEETING_NOTE_LENGTH}
        returnKeyType="done"
        {...form.getTextFieldProps('meetingPoint.note')}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
