import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/domain/account/user';
import type { CallableInput, CallableName, CallableOutput } from '@/domain/api/contract';

import type { CatalogueCache } from './catalogue/catalogueCache';

export interface SmsMessage {
  /** E.164, such as "+919876543210". */
  to: string;
  text: string;
  /** The code inside `text`, for providers that fill a registered template. */
  code: string;
}

export interface SmsSender {
  /** Rejects if the provider did not accept `message`. */
  send(message: SmsMessage): Promise<void>;
}

export interface ServerContext {
  db: Firestore;
  auth: Pick<Auth, 'createCustomToken' | 'deleteUsers'>;
  smsSender: SmsSender;
  catalogueCache: CatalogueCache;
  getTime(): number;
  getHashSecret(): string;
}

export type PublicHandler<Name extends CallableName> = (
  context: ServerContext,
  input: CallableInput<Name>,
  ipAddress: string,
) => Promise<CallableOutput<Name>>;

export type Handler<Name extends CallableName> = (
  context: ServerContext,
  input: CallableInput<Name>,
  user: User,
) => Promise<CallableOutput<Name>>;
