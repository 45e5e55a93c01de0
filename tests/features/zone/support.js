export const LOS_ANGELES_CENTER = { lat: 34.0758, lng: -118.3766 };
export const ATLANTA_ZONE = {
  id: 'atlanta',
  name: 'Atlanta',
  lat: 33.749,
  lng: -84.388,
  radiusMiles: 30,
};

// Shoot fields, with the distance that the standard zones give.
export const OXNARD = { lat: 34.17, lng: -119.1018, inZone: false, milesOutside: 12 };
export const BURBANK = { lat: 34.18, lng: -118.31, inZone: true, milesOutside: 0 };
export const SENOIA = { lat: 33.3023, lng: -84.5538, inZone: null, milesOutside: null };
