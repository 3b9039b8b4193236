import { screen } from '@testing-library/react-native';
import { createFakeServer, type FakeServer } from '../support/fakeServer';
import { launchAndSignIn, pressControl, typeInField } from './renderApp';

const VEHICLE = {
  type: 'vehicle',
  id: 'v1',
  record: {
    id: 'v1',
    plate: 'ABC123',
    plateState: 'CA',
    vin: null,
    make: 'Ford',
    model: null,
    year: null,
    color: null,
  },
};
const WARRANT = {
  id: 'w1',
  recordType: 'person',
  recordId: 'p1',
  recordLabel: 'Voss, Ray',
  kind: 'warrant',
  text: 'Felony warrant',
  activeUntil: null,
  via: 'Owner',
};
const PHOTO = {
  id: 'a1',
  targetType: 'vehicle',
  targetId: 'v1',
  fileName: 'door.heic',
  mimeType: 'image/heic',
  sizeBytes: 1000,
  sha256: '0'.repeat(64),
  description: '',
  storageUrl: '/attachments/a1/content',
  thumbnailUrl: null,
  uploadState: 'done',
  createdBy: 'chen',
  createdByName: 'Officer Chen',
  createdAt: '2027-03-01T20:00:00.000Z',
};

let server: FakeServer;

async function searchForPlate() {
  await pressControl('Vehicle', 'tab');
  typeInField('Plate', 'ABC123');
  await pressControl('Search');
}

async function openVehicle() {
  await searchForPlate();
  await pressControl(/Ford/);
}

beforeEach(async () => {
  server = createFakeServer();
  server.state.replyByRoute = {
    'GET /search': {
      results: [{ ...VEHICLE, match: 'exact', badges: [{ kind: 'warrant', via: 'Owner' }] }],
      more: false,
    },
    'GET /records/vehicle/v1': {
      ...VEHICLE,
      warnings: [WARRANT],
      involvements: [],
      involvementCount: 0,
      nextCursor: null,
      reports: [],
      attachments: [PHOTO],
    },
  };
  await launchAndSignIn(server);
  await pressControl('Search', 'tab');
});

test('Search', async () => {
  await searchForPlate();

  expect(screen.getByText('Owner: warrant')).toBeOnTheScreen();
});

test('Scan', async () => {
  await pressControl('Scan license or VIN');

  expect(screen.getByRole('heading', { name: 'Scan license or VIN' })).toBeOnTheScreen();
});

test('Record detail', async () => {
  await openVehicle();

  expect(screen.getByText('Felony warrant')).toBeOnTheScreen();
});

test('Attach', async () => {
  await openVehicle();
  await pressControl('Attach');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('Photo viewer', async () => {
  await openVehicle();
  await pressControl(/door\.heic/);

  expect(screen.getByText(/SHA-256/)).toBeOnTheScreen();
});
