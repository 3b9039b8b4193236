import { buildIncident, buildInvolvement, buildWarning } from '../../support/recordItems';
import type { AppDriver } from '../support/appDriver';
import { test as appTest } from '../support/appTest';

export const VIN = '1M8GDM9AXKP042788';

const RECORDS = {
  persons: [
    {
      id: 'P1',
      lastName: 'Reyes',
      firstName: 'Daniel',
      aliases: ['Lefty'],
      dob: '1990-07-04',
      sex: 'M',
      licenseNumber: 'D1234567',
      licenseState: 'CA',
      description: '5 ft 10 in, 175 lb, scar on left hand',
      address: '12 N Main St Apt 4',
    },
    { id: 'P2', lastName: 'Reyes', firstName: 'Monica', dob: '1964-02-11', sex: 'F' },
    { id: 'P3', lastName: 'Rayes', firstName: 'Omar', dob: '1988-10-30', sex: 'M' },
  ],
  vehicles: [
    {
      id: 'V1',
      plate: 'ABC-123',
      plateState: 'CA',
      vin: VIN,
      make: 'Ford',
      model: 'F-150',
      year: 2019,
      color: 'Blue',
    },
  ],
  properties: [
    { id: 'X/1 %20', description: 'Red mountain bike', serial: 'WTU123', category: 'Bicycle' },
  ],
  incidents: [buildIncident('00123', { address: '1250 Cannery Row' })],
  reports: [{ number: 'R-100', title: 'Initial report', incidentId: '00123' }],
  warnings: [
    buildWarning(['person', 'P1'], { id: 'A1', kind: 'alert', text: 'Known to carry a knife' }),
    buildWarning(['person', 'P1'], { activeUntil: '2999-03-05' }),
  ],
  involvements: [
    buildInvolvement(['person', 'P1'], 'Owner', ['vehicle', 'V1']),
    buildInvolvement(['person', 'P1'], 'Suspect', ['incident', '00123']),
  ],
};

function createSearchDriver(app: AppDriver) {
  const record = app.page.getByTestId('record-detail').filter({ visible: true }).last();
  return {
    results: app.page.getByTestId('search-result'),
    record,
    recordTitle: record.getByRole('heading').first(),
    async submitSearch(type: string, termsByLabel: Record<string, string>) {
      await app.openTab(type);
      for (const [label, term] of Object.entries(termsByLabel))
        await app.getField(label).fill(term);
      await app.getButton('Search').click();
    },
  };
}

/** Adds `search`: the app signed in and on the Search tab, with a few linked records loaded. */
export const test = appTest.extend<{ search: ReturnType<typeof createSearchDriver> }>({
  async search({ server, app }, provide) {
    await server.link.sendChanges(RECORDS);
    await server.addUser('diaz');
    await app.signIn('diaz');
    await app.openTab('Search');
    await provide(createSearchDriver(app));
  },
});
