import type { LinkItem } from '@watchlamp/contract/link/changes';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import type { LinkRow } from '../link/linkTable';
import { buildWordVector } from './descriptionWords';
import type { PersonRow } from './names/nameIndex';
import { foldLookAlikes, listPlateTokens } from './plates';

function toOptionalKey(text: string | null | undefined): string | null {
  return toSearchKey(text) || null;
}

export function buildPersonRow(person: LinkItem<'persons'>): PersonRow & LinkRow {
  return {
    lastKey: toSearchKey(person.lastName),
    firstKey: toSearchKey(person.firstName),
    licenseKey: toOptionalKey(person.licenseNumber),
    licenseStateKey: toOptionalKey(person.licenseState),
    ...person,
    aliases: person.aliases ?? [],
  };
}

export function buildVehicleRow(vehicle: LinkItem<'vehicles'>): LinkRow {
  const plateKey = toSearchKey(vehicle.plate);
  const foldedPlateKey = foldLookAlikes(plateKey);
  const vinKey = toOptionalKey(vehicle.vin);
  return {
    plateKey,
    foldedPlateKey,
    plateTokens: listPlateTokens(foldedPlateKey),
    stateKey: toOptionalKey(vehicle.plateState),
    vinKey,
    foldedVinKey: vinKey && foldLookAlikes(vinKey),
    ...vehicle,
  };
}

export function buildPropertyRow(property: LinkItem<'properties'>): LinkRow {
  return {
    serialKey: toOptionalKey(property.serial),
    descriptionWords: buildWordVector(property.description),
    ...property,
  };
}

export function buildNumberedRow(item: LinkItem<'incidents' | 'reports'>): LinkRow {
  return { numberKey: toSearchKey(item.number), ...item };
}
