import type { FieldAction } from '@watchlamp/contract/link/actions';
import type { DispatchState } from './dispatchState';

export function formatAction(action: FieldAction, { calls }: DispatchState): string {
  const getCallNumber = (callId: string): string => calls.get(callId)?.number ?? callId;
  switch (action.kind) {
    case 'comment':
      return `${action.userId} commented on ${getCallNumber(action.callId)}: ${JSON.stringify(action.text)}`;
    case 'status':
      return `${action.userId} set ${action.unitId} to ${action.status} on ${getCallNumber(action.callId)}`;
    case 'clear':
      return `${action.userId} cleared ${getCallNumber(action.callId)} as ${action.disposition}`;
    case 'delivery':
      return `${getCallNumber(action.callId)} was ${action.delivery} on the phone of ${action.userId} (${action.unitId})`;
    case 'unitStatus':
      return `${action.userId} set ${action.unitId} to ${action.status}`;
    case 'checkIn':
      return `${action.userId} checked in for ${action.unitId}`;
    case 'attachment':
      return `${action.userId} attached ${JSON.stringify(action.fileName)} to ${action.targetType} ${action.targetId}`;
  }
}
