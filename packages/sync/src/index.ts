export type { AuthService, Credentials, NewAccount, Session, User } from './accounts/auth-service';
export { createMemoryAuth } from './accounts/memory-auth';
export { farmPath, type Api, type Farm, type Invite, type Page } from './api';
export { createClient, type Client } from './client';
export { rowsOf, shareTicketIds, type Changes } from './copy/changes';
export { packColumn, unpackRows, type Column, type Columns } from './copy/columns';
export type { OpenFarm, OpenFarmOptions } from './open-farm';
export * from './protocol';
export { createMemoryRecordStore, type MemoryRecordStoreOptions } from './records/memory-record-store';
export type {
  Clock,
  Device,
  KeyChange,
  KeyGuard,
  KeyValueStore,
  PhotoFiles,
  SecretStore,
} from './device/device';
export { createMemoryFiles, createMemorySecrets, createMemoryStorage } from './device/memory-device';
export { NewerStoreError } from './device/store-format';
export { jsonOf, nothing, type Call } from './http/connection';
export { ApiRefusal, isRefusal, Unreachable } from './http/errors';
export type { Unsubscribe } from './listeners';
export { backupStatusSchema, type BackupStatus } from './monitoring/backup-status';
export type { Flags, FlagValues } from './monitoring/flags';
export { EVENT_NAMES, type EventName, type Telemetry } from './monitoring/telemetry';
export { createLocalPhotoStore } from './photos/local-photo-store';
export type { PhotoStatus, PhotoStore, PhotoSubject } from './photos/photo-store';
export type { RecordStore, RefusedWrite, SubmitAllOptions, SyncStatus } from './records/record-store';
export { coalesced, letScreenDraw, TaskQueue } from './scheduling';
