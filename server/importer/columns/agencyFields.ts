import { ACTIVE_UNTIL_FIELD, ADDRESS_FIELD, defineField } from './importField';

const ZONE_ID_HEADERS = ['zone id', 'zone code', 'zone number', 'beat id', 'beat number'];
const UNIT_ID_HEADERS = ['unit', 'unit number', 'call sign'];

export const ZONE_ID_FIELD = defineField('zoneId', 'Zone ID', 'identifier', ZONE_ID_HEADERS, [
  'zone',
  'beat',
]);

export const HAZARD_FIELDS = [
  defineField('id', 'ID', 'identifier', ['hazard id', 'hazard number', 'record id']),
  ADDRESS_FIELD,
  defineField(
    'text',
    'Text',
    'text',
    ['hazard', 'hazard text', 'warning'],
    ['description', 'details', 'remarks', 'notes'],
  ),
  ACTIVE_UNTIL_FIELD,
];

export const ZONE_FIELDS = [
  defineField('id', 'ID', 'identifier', ZONE_ID_HEADERS, ['zone', 'beat', 'code']),
  defineField(
    'name',
    'Name',
    'text',
    ['zone name', 'beat name'],
    ['neighborhood', 'description', 'label'],
  ),
];

export const UNIT_FIELDS = [
  defineField('id', 'ID', 'identifier', ['unit id'], UNIT_ID_HEADERS),
  ZONE_ID_FIELD,
  defineField('inService', 'In service', 'boolean', ['active']),
];

export const DISPOSITION_FIELDS = [
  defineField(
    'code',
    'Code',
    'identifier',
    ['disposition code', 'dispo code'],
    ['disposition', 'dispo', 'id'],
  ),
  defineField('label', 'Label', 'text', [
    'description',
    'disposition description',
    'name',
    'meaning',
  ]),
];

export const USER_FIELDS = [
  defineField(
    'id',
    'User ID',
    'identifier',
    ['user id'],
    ['user name', 'login', 'user'],
    ['badge', 'badge number', 'employee id'],
  ),
  defineField('displayName', 'Name', 'text', ['name', 'full name', 'officer name'], {
    headers: ['last name', 'surname'],
    joinBefore: [['first name', 'given name']],
  }),
  defineField('email', 'Email', 'text', ['email address', 'mail']),
  defineField('unitId', 'Unit', 'identifier', UNIT_ID_HEADERS),
  defineField('permissions', 'Permissions', 'permissions'),
  defineField('mobileEnabled', 'Mobile access', 'boolean', ['mobile access']),
];
