/** `featuredCityNames` are labeled before more populous cities, because productions shoot there. */
export const REGIONS = [
  {
    fileName: 'losAngeles.json',
    center: { lat: 34.0758, lng: -118.3766 },
    featuredCityNames: [
      'Los Angeles',
      'Long Beach',
      'Santa Clarita',
      'Burbank',
      'Santa Monica',
      'Pasadena',
      'Malibu',
    ],
  },
  {
    fileName: 'newYork.json',
    center: { lat: 40.7681, lng: -73.9819 },
    featuredCityNames: ['Manhattan', 'Brooklyn', 'Queens', 'Yonkers', 'Newark', 'White Plains'],
  },
  {
    fileName: 'sanFrancisco.json',
    center: { lat: 37.7845, lng: -122.4077 },
    featuredCityNames: ['San Francisco', 'Oakland', 'San Jose', 'San Rafael', 'Palo Alto'],
  },
];
