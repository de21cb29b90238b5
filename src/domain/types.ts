import type { components } from '@/data/schema';

/** The request and response bodies, generated from `server/openapi.json`. */
export type Schemas = components['schemas'];

export type Appointment = Schemas['AppointmentResponse'];
export type ApprovalPeriod = Schemas['ApprovalPeriodResponse'];
export type CaseFile = Schemas['CaseResponse'];
export type Credentials = Schemas['ExchangeResponse'];
export type Entry = Schemas['EntryResponse'];
export type Goal = Schemas['GoalResponse'];
export type Member = Schemas['MemberSummary'];
export type Snapshot = Omit<Schemas['SnapshotResponse'], 'entries'> & { entries: Entry[] };

export type SyncState = 'conflict' | 'failed' | 'pending' | 'synced';

/** `syncState` is absent on a record that comes from the server unchanged. */
export type LocalAppointment = Appointment & { syncState?: SyncState };
export type LocalEntry = Entry & { syncState?: SyncState };
