import type * as z from 'zod/mini';

import {
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CallableResult,
  INPUT_SCHEMAS,
} from '@/domain/api/contract';
import { AppError } from '@/domain/api/errors';

import { deleteAccount } from './account/deleteAccount';
import { registerCustomer } from './account/registerCustomer';
import { registerDeviceToken } from './account/registerDeviceToken';
import { requireUser } from './account/requireUser';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import { compareStores } from './catalogue/compareStores';
import { getCatalogue } from './catalogue/getCatalogue';
import { setItemPhoto } from './catalogue/photos';
import { previewPriceList } from './catalogue/previewPriceList';
import { searchItems } from './catalogue/searchItems';
import type { Handler, PublicHandler, ServerContext } from './context';
import { placeOrder } from './orders/placeOrder';
import { recordDeliveryFailure } from './orders/recordDeliveryFailure';
import { reduceOrderLine } from './orders/reduceOrderLine';
import { resolveOrderRequest } from './orders/resolveOrderRequest';
import { updateOrderStatus } from './orders/updateOrderStatus';
import { submitReview } from './reviews/submitReview';
import { registerStore } from './stores/registerStore';

const MAX_REPORTED_FIELDS = 5;

interface CallableRequest {
  data: unknown;
  userId: string | undefined;
  ipAddress: string;
}

type Endpoint<Name extends CallableName> = (
  context: ServerContext,
  name: Name,
  request: CallableRequest,
) => Promise<CallableOutput<Name>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const schemas: { [Key in CallableName]: z.ZodMiniType<CallableInput<Key>> } = INPUT_SCHEMAS;
  const result = schemas[name].safeParse(data);
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, MAX_REPORTED_FIELDS)
    .map((issue) => issue.path.join('.'));
  throw new AppError({ code: 'invalid_input', fields });
}

function allowAnyone<Name extends CallableName>(handler: PublicHandler<Name>): Endpoint<Name> {
  return (context, name, request) =>
    handler(context, parseInput(name, request.data), request.ipAddress);
}

function allowUsers<Name extends CallableName>(handler: Handler<Name>): Endpoint<Name> {
  return async (context, name, request) => {
    const user = await requireUser(context.db, request.userId);
    return handler(context, parseInput(name, request.data), user);
  };
}

const ENDPOINTS: { [Name in CallableName]: Endpoint<Name> } = {
  requestCode: allowAnyone(requestCode),
  verifyCode: allowAnyone(verifyCode),
  registerCustomer: allowUsers(registerCustomer),
  registerStore: allowUsers(registerStore),
  registerDeviceToken: allowUsers(registerDeviceToken),
  deleteAccount: allowUsers(deleteAccount),
  placeOrder: allowUsers(placeOrder),
  resolveOrderRequest: allowUsers(resolveOrderRequest),
  updateOrderStatus: allowUsers(updateOrderStatus),
  reduceOrderLine: allowUsers(reduceOrderLine),
  recordDeliveryFailure: allowUsers(recordDeliveryFailure),
  submitReview: allowUsers(submitReview),
  getCatalogue: allowUsers(getCatalogue),
  setItemPhoto: allowUsers(setItemPhoto),
  previewPriceList: allowUsers(previewPriceList),
  searchItems: allowUsers(searchItems),
  compareStores: allowUsers(compareStores),
};

export const CALLABLE_NAMES = Object.keys(ENDPOINTS) as CallableName[];

/** Runs the callable `name`. An `AppError` becomes a result; any other error is rethrown. */
export async function invokeCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  request: CallableRequest,
): Promise<CallableResult<Name>> {
  try {
    return { ok: true, value: await ENDPOINTS[name](context, name, request) };
  } catch (error) {
    if (error instanceof AppError) return { ok: false, error: error.details };
    throw error;
  }
}
