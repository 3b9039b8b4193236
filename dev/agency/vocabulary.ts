function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

/** List lengths are mostly coprime, so that consecutive indexes give different combinations. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export const LAST_NAMES = splitList(`
  Abbott, Alvarez, Baptiste, Bennett, Brooks, Castillo, Chen, Coleman, Dang, Delgado, Ellison,
  Farrow, Fischer, García, Greer, Haddad, Hansen, Hanson, Ibarra, Jensen, Johnson, Johnston,
  Kaplan, Kim, Kowalski, Lindqvist, Lopez, MacLeod, Martínez, Miller, Morales, Nakamura, Nguyen,
  O'Brien, Okafor, Patel, Petrov, Quinlan, Ramos, Reed, Schmidt, Smith, Smyth, Sutton, Thompson,
  Van der Berg, Walker-Price`);

export const FEMALE_FIRST_NAMES = splitList(`
  Alicia, Beth, Camille, Denise, Elena, Fatima, Grace, Hannah, Imani, Joanne, Kira, Linh, María,
  Nora, Priya, Renée, Tessa`);

export const MALE_FIRST_NAMES = splitList(`
  Aaron, Bruno, Caleb, Darnell, Eli, Frank, Gordon, Hector, Isaac, José, Kenji, Luis, Marcus, Neil,
  Omar, Peter, Russell, Stephen, Victor`);

export const HAIR_COLORS = splitList('brown, black, blond, gray, red');
export const EYE_COLORS = splitList('brown, blue, hazel');
export const VEHICLE_COLORS = splitList('White, Black, Silver, Gray, Blue, Red, Green');

const STREETS = splitList(`
  Alder St, Anchor Way, Beacon Hill Rd, Cannery Row, Cormorant Ln, Driftwood Dr, Ferry St,
  Foundry Ave, Heron Ct, Juniper Ave, Lantern St, Millrace Rd, N Main St, Orchard Blvd, Quarry Rd,
  S Main St, Saltmarsh Dr, Tidewater Blvd, Willow Creek Rd`);

export function buildAddress(index: number): string {
  return `${100 + ((index * 137) % 2900)} ${getCyclicItem(STREETS, index)}`;
}

export const VEHICLE_MODELS = [
  { make: 'Toyota', model: 'Camry' },
  { make: 'Ford', model: 'F-150' },
  { make: 'Honda', model: 'Civic' },
  { make: 'Subaru', model: 'Outback' },
  { make: 'Chevrolet', model: 'Malibu' },
  { make: 'Nissan', model: 'Altima' },
  { make: 'Jeep', model: 'Cherokee' },
  { make: 'Hyundai', model: 'Elantra' },
  { make: 'Toyota', model: 'Tacoma' },
  { make: 'Kia', model: 'Soul' },
  { make: 'Volkswagen', model: 'Jetta' },
];

export const PROPERTY_TYPES = [
  { description: 'Mountain bike, 27-speed, blue', category: 'Bicycle' },
  { description: 'Laptop, 14-inch, silver', category: 'Electronics' },
  { description: 'Cordless drill with two batteries', category: 'Tools' },
  { description: 'Outboard motor, 15 hp', category: 'Marine' },
  { description: 'Phone, black, cracked screen', category: 'Electronics' },
  { description: 'Wristwatch, steel, engraved back', category: 'Jewelry' },
  { description: 'Portable generator, 2,200 W', category: 'Tools' },
  { description: 'Shotgun, 12 gauge, wood stock', category: 'Firearm' },
  { description: 'Acoustic guitar in hard case', category: 'Instrument' },
];

export const INCIDENT_TYPES = splitList(`
  Theft, Burglary, Theft from vehicle, Robbery, Found property, Fraud, Possession of stolen property`);
