import { type MouseEvent, useId, useState } from 'react';

import { COLORS } from '@/constants/tokens';
import { offsetCoordinates } from '@/domain/geo';
import type { PinMapProps } from '@/services/adapters';
import { SAMPLE_CENTER } from '@/test/data/sampleCenter';

const KM_PER_PIXEL = 0.002;
const CENTER_OFFSET = { x: 0, y: 0 };

/** An invented street grid on which a click moves the pin by the matching distance. */
export function DrawnPinMap({ pin, spokenLabel, onPinChange }: PinMapProps) {
  const patternId = useId();
  const [lastClick, setLastClick] = useState({ ...CENTER_OFFSET, lat: NaN });
  // A pin that came from anywhere but a click is drawn at the centre.
  const pinOffset = lastClick.lat === pin?.lat ? lastClick : CENTER_OFFSET;

  function movePin(event: MouseEvent<SVGSVGElement>) {
    const bounds = event.currentTarget.getBoundingClientRect();
    const x = event.clientX - bounds.left - bounds.width / 2;
    const y = event.clientY - bounds.top - bounds.height / 2;
    const newPin = offsetCoordinates(
      pin ?? SAMPLE_CENTER,
      (pinOffset.y - y) * KM_PER_PIXEL,
      (x - pinOffset.x) * KM_PER_PIXEL,
    );
    setLastClick({ x, y, lat: newPin.lat });
    onPinChange?.(newPin);
  }

  return (
    <svg
      role="img"
      aria-label={spokenLabel}
      width="100%"
      height="100%"
      onClick={onPinChange && movePin}
    >
      <pattern
        id={patternId}
        width="170"
        height="130"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-12)"
      >
        <rect width="170" height="130" fill={COLORS.unavailable} />
        <rect x="104" y="74" width="58" height="48" rx="8" fill={COLORS['success-surface']} />
        <path d="M0 66H170M96 0V130M46 66V130" stroke={COLORS.page} strokeWidth="7" />
        <path d="M0 6H170M6 0V130" stroke={COLORS.page} strokeWidth="12" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {pin && (
        <svg x="50%" y="50%" overflow="visible">
          <g data-testid="map-pin" transform={`translate(${pinOffset.x} ${pinOffset.y})`}>
            <path d="M0 0C-6-10-16-18-16-29a16 16 0 0 1 32 0C16-18 6-10 0 0Z" fill={COLORS.ink} />
            <circle cy="-29" r="6" fill={COLORS.brand} />
          </g>
        </svg>
      )}
    </svg>
  );
}
