/** Malviya Nagar, New Delhi. */
export const SAMPLE_CENTER = { lat: 28.5355, lng: 77.21 };
