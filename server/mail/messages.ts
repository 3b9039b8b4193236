import type { MailMessage } from './mailer';

export const INVITATION_LIFETIME_HOURS = 72;
export const RESET_LIFETIME_MINUTES = 30;

/** Sign-in never reveals a lock, so without this the new password would seem not to work. */
const LOCKED_NOTICE =
  'Your account is also locked after failed sign-ins. Ask an administrator to unlock it.';

interface CodeMailContent {
  to: string;
  agencyName: string;
  userId: string;
  code: string;
  isLocked: boolean;
}

function formatInstructions({ userId, code }: CodeMailContent, lifetime: string): string {
  return [
    'On the Watchlamp sign-in screen, choose "I have a code" and enter:',
    `User ID: ${userId}\nCode: ${code}`,
    `The code works once and expires in ${lifetime}. Do not share it with anyone.`,
  ].join('\n\n');
}

export function buildInvitationMail(content: CodeMailContent): MailMessage {
  return {
    to: content.to,
    subject: `Your Watchlamp account at ${content.agencyName}`,
    text: [
      `${content.agencyName} has set up a Watchlamp account for you. It still needs a password.`,
      formatInstructions(content, `${INVITATION_LIFETIME_HOURS} hours`),
    ].join('\n\n'),
  };
}

export function buildResetMail(content: CodeMailContent): MailMessage {
  return {
    to: content.to,
    subject: 'Reset your Watchlamp password',
    text: [
      `A password reset was requested for your Watchlamp account at ${content.agencyName}.`,
      formatInstructions(content, `${RESET_LIFETIME_MINUTES} minutes`),
      ...(content.isLocked ? [LOCKED_NOTICE] : []),
      'If you did not expect this, tell your administrator. Your password has not changed.',
    ].join('\n\n'),
  };
}
