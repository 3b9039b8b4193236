import type { ValueType } from '../values/valueReaders';

/** Equally likely headers of one column, and of optional columns that are joined around it. */
export interface HeaderRule {
  headers: string[];
  joinBefore?: string[][];
  joinAfter?: string[][];
}

export interface ImportField {
  name: string;
  label: string;
  type: ValueType;
  /** In order of preference. A header that equals `name` is preferred to all of them. */
  rules: HeaderRule[];
}

/** A list of headers stands for a rule without joins. */
export function defineField(
  name: string,
  label: string,
  type: ValueType,
  ...rules: (HeaderRule | string[])[]
): ImportField {
  return {
    name,
    label,
    type,
    rules: rules.map((rule) => (Array.isArray(rule) ? { headers: rule } : rule)),
  };
}

/** The directional, name and type of an intersection's second street. */
export const CROSS_STREET_HEADERS = [
  ['cross street direction', 'cross street dir', 'address dir intersecting'],
  ['cross street', 'cross street name', 'intersecting street', 'address road intersecting'],
  ['cross street suffix', 'cross street type', 'address sfx intersecting'],
];

export const ADDRESS_FIELD = defineField(
  'address',
  'Address',
  'text',
  ['street address', 'full address', 'home address', 'incident address', 'block address', 'addr'],
  {
    headers: ['street', 'street name', 'address 1', 'address line 1', 'address road primary'],
    joinBefore: [
      ['street number', 'house number', 'address number', 'address number primary', 'block'],
      ['street direction', 'street dir', 'address dir primary'],
    ],
    joinAfter: [
      ['street suffix', 'street type', 'address sfx primary'],
      ['address 2', 'address line 2'],
      ...CROSS_STREET_HEADERS,
    ],
  },
  { headers: ['location', 'incident location'], joinBefore: [['block']] },
  ['block'],
);

export const ACTIVE_UNTIL_FIELD = defineField('activeUntil', 'Active until', 'endDate', [
  'expires',
  'expires on',
  'expires at',
  'expiration',
  'expiration date',
  'expiry',
  'expiry date',
  'expire date',
  'exp date',
  'end date',
  'valid until',
]);

/** Has no other headers: a column such as "Updated On" must not make rows lose to stored ones. */
export const UPDATED_AT_FIELD = defineField('updatedAt', 'Last updated', 'instant');
