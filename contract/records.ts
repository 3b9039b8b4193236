import { z } from 'zod';

const MAX_PROPERTY_LABEL_LENGTH = 100;

export const searchableTypeSchema = z.enum(['person', 'vehicle', 'property', 'incident']);
/** The types that can be searched, hold a warning and take part in an involvement. */
export type SearchableType = z.infer<typeof searchableTypeSchema>;

export const recordTypeSchema = z.enum([...searchableTypeSchema.options, 'report']);
export type RecordType = z.infer<typeof recordTypeSchema>;

/** A report's id is its number. */
export interface RecordReference {
  type: RecordType;
  id: string;
}

export const personSchema = z.object({
  id: z.string(),
  lastName: z.string(),
  firstName: z.string().nullable(),
  middleName: z.string().nullable(),
  aliases: z.array(z.string()),
  dob: z.string().nullable(),
  sex: z.string().nullable(),
  licenseNumber: z.string().nullable(),
  licenseState: z.string().nullable(),
  description: z.string().nullable(),
  address: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const vehicleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  plateState: z.string().nullable(),
  vin: z.string().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  year: z.int().nullable(),
  color: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const propertySchema = z.object({
  id: z.string(),
  serial: z.string().nullable(),
  description: z.string(),
  category: z.string().nullable(),
});
export type Property = z.infer<typeof propertySchema>;

export const incidentSchema = z.object({
  id: z.string(),
  number: z.string(),
  occurredAt: z.string(),
  type: z.string(),
  address: z.string().nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const reportSchema = z.object({
  number: z.string(),
  title: z.string().nullable(),
  incidentId: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

/** The fields are nested under `record` because an incident has a `type` field of its own. */
export const typedRecordSchemas = {
  person: z.object({ type: z.literal('person'), id: z.string(), record: personSchema }),
  vehicle: z.object({ type: z.literal('vehicle'), id: z.string(), record: vehicleSchema }),
  property: z.object({ type: z.literal('property'), id: z.string(), record: propertySchema }),
  incident: z.object({ type: z.literal('incident'), id: z.string(), record: incidentSchema }),
  report: z.object({ type: z.literal('report'), id: z.string(), record: reportSchema }),
};

export const typedRecordSchema = z.discriminatedUnion('type', [
  typedRecordSchemas.person,
  typedRecordSchemas.vehicle,
  typedRecordSchemas.property,
  typedRecordSchemas.incident,
  typedRecordSchemas.report,
]);
export type TypedRecord = z.infer<typeof typedRecordSchema>;

/** The name by which a record is shown everywhere: "Reyes, Daniel Luis" or "7ABC123 (CA)". */
export function formatRecordLabel({ type, record }: TypedRecord): string {
  switch (type) {
    case 'person': {
      const givenNames = [record.firstName, record.middleName].filter(Boolean).join(' ');
      return givenNames ? `${record.lastName}, ${givenNames}` : record.lastName;
    }
    case 'vehicle':
      return record.plateState ? `${record.plate} (${record.plateState})` : record.plate;
    case 'property': {
      const characters = Array.from(record.description);
      if (characters.length <= MAX_PROPERTY_LABEL_LENGTH) return record.description;
      return `${characters.slice(0, MAX_PROPERTY_LABEL_LENGTH).join('')}…`;
    }
    case 'incident':
    case 'report':
      return record.number;
  }
}
