export interface ListingData {
  addressNote?: string;
  /** Room names with their views of dev/photos. The first view is the cover photo. */
  rooms: Record<string, string[]>;
  isAssignedToScopedReporter?: boolean;
}

export const LISTINGS = {
  'Harbor Suite': {
    addressNote: 'Building B, second floor',
    rooms: {
      Bedroom: ['bed-doorway', 'reading-corner'],
      Bathroom: ['basin', 'bath'],
      Kitchen: ['sink', 'dining-table'],
      'Living room': ['sofa', 'tv-wall'],
      Balcony: ['balcony-table'],
    },
  },
  'Sea View Loft': {
    addressNote: 'Building A, top floor',
    rooms: { 'Living room': ['sofa'], Bedroom: ['guest-bed'], Bathroom: ['bath', 'basin'], Kitchen: ['sink'] },
  },
  'Dune Cottage': {
    addressNote: '8 Dune Path, key box by the gate',
    rooms: {
      Terrace: ['outdoor-sofa'],
      Bedroom: ['bed-doorway'],
      Bathroom: ['basin', 'bath'],
      Kitchen: ['dining-table'],
    },
    isAssignedToScopedReporter: true,
  },
  'Garden Studio': {
    addressNote: 'Ground floor, through the courtyard',
    rooms: { Kitchen: ['dining-table'], Bedroom: ['guest-bed'], Bathroom: ['basin'] },
  },
  'Lighthouse Flat': {
    addressNote: '2 Beacon Road',
    rooms: { 'Living room': ['tv-wall', 'sofa'], Bedroom: ['guest-bed'], Bathroom: ['bath'] },
  },
  'Marina Apartment': {
    addressNote: 'Building A, first floor',
    rooms: { Bathroom: ['basin'], Bedroom: ['guest-bed'], Kitchen: ['sink'] },
  },
  'Sunset Villa': {
    addressNote: '15 Cliff Walk',
    rooms: { Deck: ['balcony-table'], Bedroom: ['bed-doorway'], Bathroom: ['bath'], Kitchen: ['sink'] },
  },
  'Room 204': {
    addressNote: 'Main house, second floor',
    rooms: { Bedroom: ['guest-bed'], Bathroom: ['basin'] },
    isAssignedToScopedReporter: true,
  },
  'Room 205': {
    addressNote: 'Main house, second floor',
    rooms: { Bedroom: ['reading-corner', 'bed-doorway'], Bathroom: ['bath'] },
    isAssignedToScopedReporter: true,
  },
  'Room 206': {
    addressNote: 'Main house, second floor',
    rooms: { Bedroom: ['bed-foot'], Bathroom: ['basin'] },
    isAssignedToScopedReporter: true,
  },
  'The Boathouse': {
    addressNote: 'End of the east pier',
    rooms: { Bathroom: ['bath'], Bedroom: ['guest-bed'], 'Boat store': [] },
  },
  'Willow Cabin': { rooms: {} },
  'Pier House': { rooms: { Kitchen: ['sink'], Bedroom: ['guest-bed'] } },
} satisfies Record<string, ListingData>;

export type ListingName = keyof typeof LISTINGS;
