import { randomUUID } from 'node:crypto';
import { callSchema, type Call } from '@watchlamp/contract/calls';
import { unitSchema } from '@watchlamp/contract/units';
import { getCallPath } from '@/api/live/boardQueries';
import { getReportTarget } from '@/models/upload';
import { computeSha256, createPdf } from '../../support/sampleFiles';
import { REPORT } from '../../support/uploads';
import { OFFICER_DISPOSITION } from '../cluster/roster';
import type { Ledger } from '../invariants/ledger';
import type { Officer } from './officer';

const UPLOAD_TARGET = getReportTarget(REPORT.number);
const UPLOAD_ORIGIN = { key: 'report', label: UPLOAD_TARGET.label, target: UPLOAD_TARGET };

export const CALL_ACTION_NAMES = ['enroute', 'arrive', 'leave', 'clear'] as const;
type CallActionName = (typeof CALL_ACTION_NAMES)[number];

/** The app confirms a comment by clearing the input, which it does once the comment is on disk. */
export async function sendComment(officer: Officer, ledger: Ledger, callId: string) {
  const text = `Señal 🚓 ${randomUUID()}`;
  await officer.getApp().sendComment(callId, text);
  ledger.confirmAction({ kind: 'comment', userId: officer.user.id, callId, text });
}

/** Returns the upload's id, or null if the session ended before the officer could submit it. */
export async function sendFile(officer: Officer, ledger: Ledger, sizeBytes: number) {
  const runtime = officer.getApp().getRuntime();
  const { draftEditor } = runtime.uploads;
  const file = createPdf({ name: `${randomUUID()}.pdf`, sizeBytes });
  officer.device.state.media.pickerFiles.push(file);
  await draftEditor.pickFiles(UPLOAD_ORIGIN, 'files');

  const [draft] = draftEditor.store.getState().drafts;
  const draftFile = draft?.files.find(({ fileName }) => fileName === file.name);
  if (!draftFile || officer.findRuntime() !== runtime) return null;
  await draftEditor.submitDraft(UPLOAD_ORIGIN, UPLOAD_TARGET);
  ledger.confirmAction({
    kind: 'attachment',
    userId: officer.user.id,
    fileName: file.name,
    sha256: computeSha256(file.buffer),
  });
  return draftFile.id;
}

/** Only the officer advances or releases their unit, so its status in a reply is their action. */
function confirmStatus(ledger: Ledger, call: Call, unitId: string) {
  const status = call.units.find((unit) => unit.unitId === unitId)?.status ?? 'available';
  if (call.state === 'cleared' || status === 'dispatched') return;
  ledger.confirmAction({ kind: 'status', callId: call.id, unitId, status });
}

export async function sendCallAction(
  officer: Officer,
  ledger: Ledger,
  { name, callId }: { name: CallActionName; callId: string },
) {
  const { api } = officer.getApp().getRuntime();
  const call = await api.sendRequest(callSchema, {
    method: 'POST',
    url: `${getCallPath(callId)}/${name}`,
    data: name === 'clear' ? { disposition: OFFICER_DISPOSITION } : undefined,
  });
  const { unitId } = officer.user;
  if (name === 'clear') ledger.confirmAction({ kind: 'clear', callId });
  if (name === 'arrive')
    ledger.confirmAction({ kind: 'status', callId, unitId, status: 'onscene' });
  confirmStatus(ledger, call, unitId);
}

export async function sendCheckIn(officer: Officer, ledger: Ledger) {
  const { api } = officer.getApp().getRuntime();
  const unit = await api.sendRequest(unitSchema, { method: 'POST', url: '/me/unit/check-in' });
  ledger.confirmAction({ kind: 'checkIn', unitId: unit.id, at: String(unit.checkedInAt) });
}

export async function sendUnitStatus(
  officer: Officer,
  ledger: Ledger,
  status: 'available' | 'outofservice',
) {
  const { api } = officer.getApp().getRuntime();
  const unit = await api.sendRequest(unitSchema, {
    method: 'POST',
    url: '/me/unit/status',
    data: { status },
  });
  ledger.unitStatuses.push({
    kind: 'unitStatus',
    unitId: unit.id,
    status,
    at: unit.statusChangedAt,
  });
}
