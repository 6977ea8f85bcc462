import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import type { PinMapProps } from '@/services/adapters';

const INDIA_REGION = { latitude: 22.5, longitude: 79, latitudeDelta: 28, longitudeDelta: 28 };
const STREET_DELTA = 0.004;
// A tap on a wider view than this is too imprecise for a doorstep, so it zooms in instead.
const MAX_PIN_DELTA = 0.02;
const ZOOM_FACTOR = 7;

function createRegion(center: LatLng, delta: number): Region {
  return { ...center, latitudeDelta: delta, longitudeDelta: delta };
}

interface NativePinMapProps extends PinMapProps {
  /** Draws Apple Maps instead of Google Maps on iOS. */
  usesPlatformProvider?: boolean;
}

export function NativePinMap({
  pin,
  spokenLabel,
  onPinChange,
  usesPlatformProvider = false,
}: NativePinMapProps) {
  const coordinate = pin && { latitude: pin.lat, longitude: pin.lng };
  const initialRegion = coordinate ? createRegion(coordinate, STREET_DELTA) : INDIA_REGION;
  const mapRef = useRef<MapView>(null);
  const visibleDelta = useRef(initialRegion.latitudeDelta);
  const [isMapReady, setIsMapReady] = useState(false);
  const isEditable = onPinChange !== undefined;
  const { lat, lng } = pin ?? {};

  useEffect(() => {
    // The native view drops camera moves that arrive before it is ready.
    if (!isMapReady || lat === undefined || lng === undefined) return;
    const delta = Math.min(visibleDelta.current, STREET_DELTA);
    mapRef.current?.animateToRegion(createRegion({ latitude: lat, longitude: lng }, delta));
  }, [isMapReady, lat, lng]);

  function movePin({ latitude, longitude }: LatLng) {
    onPinChange?.({ lat: latitude, lng: longitude });
  }

  function handleMapPress(point: LatLng) {
    if (!isEditable) return;
    if (visibleDelta.current <= MAX_PIN_DELTA) movePin(point);
    else mapRef.current?.animateToRegion(createRegion(point, visibleDelta.current / ZOOM_FACTOR));
  }

  return (
    <MapView
      ref={mapRef}
      provider={usesPlatformProvider ? PROVIDER_DEFAULT : PROVIDER_GOOGLE}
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
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={(region) => {
        visibleDelta.current = region.latitudeDelta;
      }}
      onPress={(event) => handleMapPress(event.nativeEvent.coordinate)}
      // Google Maps reports a tap on a labelled place here instead of through onPress.
      onPoiClick={(event) => handleMapPress(event.nativeEvent.coordinate)}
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
