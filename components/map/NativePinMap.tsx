import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { PinMapProps } from '@/services/adapters';

const INDIA_REGION = { latitude: 22.5, longitude: 79, latitudeDelta: 28, longitudeDelta: 28 };
const STREET_DELTA = 0.004;
// A tap on a wider view than this is too imprecise for a doorstep, so it zooms in instead.
const MAX_PIN_DELTA = 0.02;
const ZOOM_FACTOR = 7;

function createRegion(center: LatLng, delta: number): Region {
  return { ...center, latitudeDelta: delta, longitudeDelta: delta };
}

export function NativePinMap({ pin, spokenLabel, onPinChange }: PinMapProps) {
  const coordinate = pin && { latitude: pin.lat, longitude: pin.lng };
  const initialRegion = coordinate ? createRegion(coordinate, STREET_DELTA) : INDIA_REGION;
  const mapRef = useRef<MapView>(null);
  const visibleDelta = useRef(initialRegion.latitudeDelta);
  const isEditable = onPinChange !== undefined;
  const { lat, lng } = pin ?? {};

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const delta = Math.min(visibleDelta.current, STREET_DELTA);
    mapRef.current?.animateToRegion(createRegion({ latitude: lat, longitude: lng }, delta));
  }, [lat, lng]);

  function movePin({ latitude, longitude }: LatLng) {
    onPinChange?.({ lat: latitude, lng: longitude });
  }

  function handleMapPress(point: LatLng) {
    if (visibleDelta.current <= MAX_PIN_DELTA) movePin(point);
    else mapRef.current?.animateToRegion(createRegion(point, visibleDelta.current / ZOOM_FACTOR));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={spokenLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      liteMode={!isEditable}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      zoomControlEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region) => {
        visibleDelta.current = region.latitudeDelta;
      }}
      onPress={(event) => handleMapPress(event.nativeEvent.coordinate)}
    >
      {coordinate && (
        <Marker
          coordinate={coordinate}
          draggable={isEditable}
          onDragEnd={(event) => movePin(event.nativeEvent.coordinate)}
        />
      )}
    </MapView>
  );
}
