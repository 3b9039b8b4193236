const ACTION_LABELS: Record<string, string> = {
  'agency.init': 'Agency set up',
  'agency.update': 'Agency settings changed',
  'attachment.download': 'Attachment opened',
  'attachment.upload': 'Attachment added',
  'audit.export': 'Audit log exported',
  'audit.search': 'Audit log searched',
  'call.clear': 'Call cleared',
  'call.comment': 'Call comment added',
  'call.delivery': 'Call reached the phone',
  'call.status': 'Call status set',
  'call.view': 'Call viewed',
  'link.changes': 'Link changes applied',
  'link.refused': 'Link request refused',
  'linkKey.create': 'Link key created',
  'linkKey.revoke': 'Link key revoked',
  'lookup.remove': 'Zone or disposition removed',
  'lookup.save': 'Zone or disposition saved',
  'password.change': 'Password changed',
  'password.requestCode': 'Password code requested',
  'password.reset': 'Password set with a code',
  'password.resetRefused': 'Password code refused',
  'password.sendCode': 'Password code issued',
  'password.set': 'Password set by administrator',
  'record.search': 'Records searched',
  'record.view': 'Record viewed',
  'request.refused': 'Request refused',
  'secondFactor.enroll': 'Second factor set up',
  'secondFactor.remove': 'Second factor removed',
  'secondFactor.replaceRecoveryCodes': 'Recovery codes replaced',
  'session.challenge': 'Sign-in started',
  'session.end': 'Session ended by administrator',
  'session.login': 'Signed in',
  'session.logout': 'Signed out',
  'session.refused': 'Sign-in refused',
  'unit.checkIn': 'Unit checked in',
  'unit.status': 'Unit status set',
  'user.add': 'User added',
  'user.disable': 'User disabled',
  'user.enable': 'User enabled',
  'user.lock': 'User locked',
  'user.unlock': 'User unlocked',
  'user.update': 'User changed',
};

export function getActionLabel(action: string): string {
  return ACTION_LABELS[action] ?? action;
}

export function isFailureAction(action: string): boolean {
  return action === 'user.lock' || /refused$/i.test(action);
}
