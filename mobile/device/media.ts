export type MediaServices = object;

export function createExpoMediaServices(): MediaServices {
  return {};
}
