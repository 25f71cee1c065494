import type { Client } from '@grain/sync';
import type { ReactElement } from 'react';

import { useSession } from '@/features/session';
import { homeServer } from '@/platform/home-server';
import { TextField } from '@/ui';

import { hostOf, readServerAddress } from './addresses';

export function EmailField(): ReactElement {
  return (
    <TextField
      name="email"
      label="E-mail"
      input={{ inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' }}
    />
  );
}

export function ServerField(): ReactElement | null {
  if (homeServer.isFixed) return null;
  return (
    <TextField
      name="server"
      label="Server address"
      placeholder="grain.example.com"
      hint="The farm’s Owner has it. You can paste an invite link here."
      input={{ inputMode: 'url', autoCapitalize: 'none' }}
    />
  );
}

interface ServerChoice {
  initial: string;
  validate: (values: { server: string }) => { server?: string };
  connect: (typed: string) => Promise<Client>;
}

/** What a form with a ServerField needs. `offered` comes from an invite link. */
export function useServerChoice(offered?: string): ServerChoice {
  const { client, link } = useSession();
  const addressOf = (typed: string): string | undefined =>
    homeServer.isFixed ? client.serverUrl : readServerAddress(typed);
  return {
    initial: hostOf(offered || client.serverUrl),
    validate: ({ server }) =>
      addressOf(server) ? {} : { server: 'Enter the server’s address, like grain.example.com' },
    connect: (typed) => link.switchServer(addressOf(typed) ?? client.serverUrl),
  };
}
