import { z } from 'zod';

const MAX_SERVER_NAME_LENGTH = 60;

export const savedServerSchema = z.object({
  id: z.string(),
  name: z.string(),
  baseUrl: z.string(),
  lastReleaseChecked: z.string(),
  isCurrent: z.boolean(),
});
export type SavedServer = z.infer<typeof savedServerSchema>;

export interface ServerForm {
  name: string;
  address: string;
}

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const DEFAULT_PORTS: Record<string, number> = { http: 80, https: 443 };
const MAX_PORT = 65_535;

/**
 * Returns one spelling for each server, or null for text that is not a web address. The result
 * keys the outbox, so it must not depend on a platform's URL implementation.
 */
export function normalizeServerAddress(address: string): string | null {
  const [, typedScheme = 'https', host, typedPort, path = ''] =
    ADDRESS_PATTERN.exec(address.trim()) ?? [];
  if (!host) return null;
  const scheme = typedScheme.toLowerCase();
  const port = typedPort ? Number(typedPort) : DEFAULT_PORTS[scheme];
  if (!port || port > MAX_PORT) return null;
  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  return `${scheme}://${host.toLowerCase()}${portSuffix}${path.replace(/\/+$/, '')}`;
}

/** Parsing replaces `address` with its normalized form. */
export function createServerFormSchema(
  allowsPlainHttp: boolean,
): z.ZodType<ServerForm, ServerForm> {
  return z.object({
    name: z
      .string()
      .trim()
      .max(MAX_SERVER_NAME_LENGTH, `Use up to ${MAX_SERVER_NAME_LENGTH} characters.`),
    address: z
      .string()
      .trim()
      .min(1, 'Enter the address that your agency gave you.')
      .transform(normalizeServerAddress)
      .pipe(
        z
          .string('Enter an address such as mobile.agency.example.')
          .refine(
            (baseUrl) => allowsPlainHttp || baseUrl.startsWith('https:'),
            'The address must start with https, so that the connection is encrypted.',
          ),
      ),
  });
}
