import { ACTIVE_UNTIL_FIELD, ADDRESS_FIELD, defineField } from './importField';

const RECORD_ID_HEADERS = ['record id', 'rec id', 'record number'];
const PERSON_ID_HEADERS = [
  'person id',
  'person number',
  'name id',
  'name number',
  'master name id',
  'mni',
];
const VEHICLE_ID_HEADERS = ['vehicle id', 'vehicle number'];

export const PERSON_FIELDS = [
  defineField('id', 'ID', 'identifier', PERSON_ID_HEADERS, RECORD_ID_HEADERS),
  defineField('lastName', 'Last name', 'surname', [
    'surname',
    'last',
    'family name',
    'lname',
    'name last',
  ]),
  defineField('firstName', 'First name', 'text', [
    'given name',
    'first',
    'forename',
    'fname',
    'name first',
  ]),
  defineField(
    'middleName',
    'Middle name',
    'text',
    ['middle', 'mname', 'name middle'],
    ['middle initial', 'mi'],
  ),
  defineField('aliases', 'Aliases', 'aliases', ['alias', 'aka', 'also known as']),
  defineField('dob', 'Date of birth', 'date', ['date of birth', 'birth date', 'birthday', 'born']),
  defineField('sex', 'Sex', 'text', ['gender']),
  defineField('licenseNumber', 'License number', 'identifier', [
    'dl',
    'dl number',
    'oln',
    'drivers license',
    'drivers license number',
    'driver license',
  ]),
  defineField('licenseState', 'License state', 'text', [
    'dl state',
    'ols',
    'drivers license state',
  ]),
  defineField('description', 'Description', 'text', ['physical description']),
  ADDRESS_FIELD,
];

export const VEHICLE_FIELDS = [
  defineField('id', 'ID', 'identifier', VEHICLE_ID_HEADERS, RECORD_ID_HEADERS),
  defineField(
    'plate',
    'Plate',
    'plate',
    ['plate number', 'license plate', 'license plate number', 'tag', 'tag number'],
    ['license', 'lic'],
  ),
  defineField(
    'plateState',
    'Plate state',
    'text',
    ['tag state', 'license state', 'license plate state', 'registration state'],
    ['state'],
  ),
  defineField('vin', 'VIN', 'identifier', ['vin number', 'vehicle identification number']),
  defineField('make', 'Make', 'text', ['vehicle make', 'manufacturer']),
  defineField('model', 'Model', 'text', ['vehicle model']),
  defineField('year', 'Year', 'year', ['vehicle year', 'model year', 'yr']),
  defineField('color', 'Color', 'text', ['vehicle color', 'primary color', 'colour']),
];

export const PROPERTY_FIELDS = [
  defineField(
    'id',
    'ID',
    'identifier',
    ['property id', 'property number'],
    ['item id', ...RECORD_ID_HEADERS],
  ),
  defineField('serial', 'Serial number', 'identifier', ['serial number', 'sn']),
  defineField(
    'description',
    'Description',
    'text',
    ['item description', 'property description', 'desc'],
    ['item'],
  ),
  defineField(
    'category',
    'Category',
    'text',
    ['property type', 'property category', 'item type'],
    ['type'],
  ),
];

export const INCIDENT_FIELDS = [
  defineField('id', 'ID', 'identifier', ['incident id'], RECORD_ID_HEADERS),
  defineField(
    'number',
    'Number',
    'identifier',
    ['incident number', 'case number'],
    ['event number', 'report number', 'dr number'],
    ['incident', 'case', 'incident id', 'case id'],
  ),
  defineField(
    'occurredAt',
    'Date and time',
    'instant',
    {
      headers: [
        'occurred',
        'occurred on',
        'occurred date',
        'date occurred',
        'date occ',
        'occurrence date',
        'date of occurrence',
        'incident date',
        'offense date',
      ],
      joinAfter: [
        [
          'occurred time',
          'time occurred',
          'time occ',
          'occurrence time',
          'time of occurrence',
          'incident time',
          'offense time',
          'time',
        ],
      ],
    },
    ['date time', 'incident date time', 'occurred date time', 'date and time', 'timestamp'],
    { headers: ['date'], joinAfter: [['time']] },
  ),
  defineField('type', 'Type', 'text', [
    'incident type',
    'primary type',
    'call type',
    'offense type',
    'crime type',
    'offense',
    'nature',
    'nature of call',
  ]),
  ADDRESS_FIELD,
];

export const REPORT_FIELDS = [
  defineField('number', 'Number', 'identifier', ['report number'], ['report', 'report id']),
  defineField('title', 'Title', 'text', ['report title'], ['subject', 'description']),
  defineField('incidentId', 'Incident ID', 'identifier', [
    'incident',
    'incident number',
    'case number',
  ]),
];

export const WARNING_FIELDS = [
  defineField(
    'id',
    'ID',
    'identifier',
    ['warning id', 'warrant id', 'alert id'],
    ['warning number', 'warrant number', 'alert number'],
  ),
  defineField('recordType', 'Record type', 'recordType', ['subject type']),
  defineField(
    'recordId',
    'Record ID',
    'identifier',
    ['subject id', 'record number'],
    [...PERSON_ID_HEADERS, ...VEHICLE_ID_HEADERS],
  ),
  defineField(
    'kind',
    'Warrant or alert',
    'warningKind',
    ['warning kind', 'warning type'],
    ['type'],
  ),
  defineField(
    'text',
    'Text',
    'text',
    ['warning text', 'warning'],
    ['description', 'details', 'remarks', 'charge'],
  ),
  ACTIVE_UNTIL_FIELD,
];

/** A field `name` that has no column gets `value` where the column of `sourceName` has such a header. */
export const IMPLIED_CONSTANTS = [
  { name: 'kind', value: 'warrant', sourceName: 'id', headers: ['warrant id', 'warrant number'] },
  { name: 'recordType', value: 'person', sourceName: 'recordId', headers: PERSON_ID_HEADERS },
  { name: 'recordType', value: 'vehicle', sourceName: 'recordId', headers: VEHICLE_ID_HEADERS },
];

export const INVOLVEMENT_FIELDS = [
  defineField('id', 'ID', 'identifier', ['involvement id', 'involvement number', 'link id']),
  defineField('fromType', 'From type', 'recordType', ['from record type', 'source type']),
  defineField('fromId', 'From ID', 'identifier', ['from record id', 'source id']),
  defineField('toType', 'To type', 'recordType', ['to record type', 'target type']),
  defineField('toId', 'To ID', 'identifier', ['to record id', 'target id']),
  defineField('role', 'Role', 'text', ['involvement', 'involvement type', 'relationship']),
];
