export async function requestCode(backend, phone) {
  await backend.callFunction(undefined, 'requestCode', { phone });
  return backend.sentMessages.at(-1).code;
}

export function getTokenUserId(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

/** Signs in with the code that the SMS sender received, and returns the user. */
export async function signIn(backend, phone) {
  const code = await requestCode(backend, phone);
  const { token } = await backend.callFunction(undefined, 'verifyCode', { phone, code });
  const id = getTokenUserId(token);
  return { ...(await backend.getDocument(`users/${id}`)), id };
}
