import { ZONE_ID_FIELD } from './agencyFields';
import { ADDRESS_FIELD, defineField, type ImportField } from './importField';

const CALL_NUMBER_HEADERS = ['call number', 'cad number', 'event number'];
const CALL_ID_FIELD = defineField('callId', 'Call ID', 'identifier', CALL_NUMBER_HEADERS, ['call']);

function defineInstantField(name: string, label: string, headers: string[]): ImportField {
  return defineField(name, label, 'instant', headers, ['date time', 'timestamp'], {
    headers: ['date'],
    joinAfter: [['time']],
  });
}

export const CALL_FIELDS = [
  defineField('id', 'ID', 'identifier', ['call id']),
  defineField('number', 'Number', 'identifier', CALL_NUMBER_HEADERS, ['incident number']),
  defineField('nature', 'Nature', 'text', ['nature of call', 'call type', 'problem'], ['type']),
  defineField('priority', 'Priority', 'number'),
  ADDRESS_FIELD,
  ZONE_ID_FIELD,
  defineInstantField('createdAt', 'Created', ['created', 'received', 'received at']),
  defineField('incidentId', 'Incident ID', 'identifier'),
  defineField('clearedAt', 'Cleared', 'instant', ['cleared', 'closed', 'closed at']),
  defineField('disposition', 'Disposition', 'text', ['disposition code', 'dispo']),
  defineField('reopenedAt', 'Reopened', 'instant', ['reopened']),
];

export const ASSIGNMENT_FIELDS = [
  CALL_ID_FIELD,
  defineField('unitId', 'Unit ID', 'identifier', ['unit', 'unit number', 'call sign']),
  defineField('status', 'Status', 'assignmentStatus'),
  defineInstantField('at', 'Date and time', ['status time']),
  defineField('timerMinutes', 'Timer minutes', 'number'),
];

export const COMMENT_FIELDS = [
  defineField('id', 'ID', 'identifier', ['comment id']),
  CALL_ID_FIELD,
  defineField('authorId', 'Author ID', 'identifier', ['author']),
  defineField('authorName', 'Author name', 'text'),
  defineField('text', 'Text', 'text', ['comment', 'remarks']),
  defineInstantField('createdAt', 'Created', ['created']),
];

export const STATE_RETURN_FIELDS = [
  defineField('id', 'ID', 'identifier'),
  CALL_ID_FIELD,
  defineField('queryType', 'Query type', 'text'),
  defineInstantField('receivedAt', 'Received', ['received']),
  defineField('body', 'Body', 'text'),
];

export const CALLER_LOCATION_FIELDS = [
  CALL_ID_FIELD,
  defineField('phone', 'Phone', 'identifier', ['phone number']),
  defineField('latitude', 'Latitude', 'number', ['lat']),
  defineField('longitude', 'Longitude', 'number', ['lon', 'lng']),
  defineField('uncertaintyMeters', 'Uncertainty in meters', 'number'),
  defineField('carrier', 'Carrier', 'text'),
  defineInstantField('receivedAt', 'Received', ['received']),
];
