import { Center, MantineThemeProvider, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import emblemUrl from '../../assets/emblem.svg';
import { signInTheme } from '../../styles/theme';

export function SignInCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  useDocumentTitle(`${title} · Watchlamp`);
  return (
    <Center component="main" mih="100dvh" p="sm">
      <Paper w="100%" maw={440} p={{ base: 'lg', xs: 'xl' }} radius="xl" shadow="sm" withBorder>
        <Stack align="center" gap={0} mb="lg">
          <img src={emblemUrl} alt="" width={64} height={64} />
          <Text ff="var(--app-brand-font)" fz={32} fw={600}>
            Watchlamp
          </Text>
          <Title order={1} fz="md" mt="xs" ta="center">
            {title}
          </Title>
        </Stack>
        <MantineThemeProvider theme={signInTheme}>
          <Stack>{children}</Stack>
        </MantineThemeProvider>
      </Paper>
    </Center>
  );
}
