export { newId } from '@/platform/ids';

export { type UnsentWork, unsentWorkOf } from './background-farms';
export { request } from './request';
export { ServerLink } from './server-link';
export { runCommand, useCommand } from './use-command';
export { FarmContext, type FarmInUse, useFarm, useMay, useStoreValue } from './use-farm';
export { useFarmPages, useFarmQuery } from './use-farm-query';
export { useFetched } from './use-fetched';
export { useKept } from './use-kept';
export { SessionContext, useFarms, useFlags, useSession, useTrack } from './use-session';
export { useMinute, useToday } from './use-today';
