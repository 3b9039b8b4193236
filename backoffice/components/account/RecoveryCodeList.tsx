import { Button, Group, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';
import { CopyTextButton } from '../ui/CopyTextButton';
import { saveFile } from '../ui/saveFile';
import { SecretText } from '../ui/SecretText';

export function RecoveryCodeList({ recoveryCodes }: { recoveryCodes: string[] }): ReactNode {
  const text = recoveryCodes.join('\n');
  return (
    <>
      <Text size="sm">
        If you lose your authenticator, each code signs you in once. Keep them apart from your
        phone. They are not shown again.
      </Text>
      <SecretText label="Recovery codes">{text}</SecretText>
      <Group grow gap="xs">
        <CopyTextButton text={text} label="Copy" />
        <Button
          variant="light"
          leftSection={<Download size={ICON_SIZE.medium} />}
          onClick={() => saveFile(new Blob([text]), 'watchlamp-recovery-codes.txt')}
        >
          Download
        </Button>
      </Group>
    </>
  );
}
