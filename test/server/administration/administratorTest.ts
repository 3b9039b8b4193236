import { addSignedInAdministrator } from '../../support/administrator';
import { test as serverTest } from '../../support/serverTest';

/** Adds an `administrator` fixture: a client with the back office session of the user "admin". */
export const test = serverTest.extend<{
  administrator: Awaited<ReturnType<typeof addSignedInAdministrator>>;
}>({
  administrator: async ({ server }, provide) => provide(await addSignedInAdministrator(server)),
});
