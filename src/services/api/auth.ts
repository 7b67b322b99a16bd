import { apiClient } from './client';
import type {
  AuthOptions,
  CodeConfirmation,
  CodeRequest,
  PasswordChange,
  SignInRequest,
  TokenResponse,
} from './schema';

/** What a mailed code authorizes. Both purposes have the same two requests. */
type CodePurpose = 'reset-password' | 'signup';

async function requestToken(path: string, body: object): Promise<string> {
  return (await apiClient.post<TokenResponse>(path, body)).data.accessToken;
}

export async function fetchAuthOptions(): Promise<AuthOptions> {
  return (await apiClient.get<AuthOptions>('/auth/options')).data;
}

export function signIn(body: SignInRequest): Promise<string> {
  return requestToken('/auth/signin', body);
}

export async function requestCode(purpose: CodePurpose, body: CodeRequest): Promise<void> {
  await apiClient.post(`/auth/${purpose}/code`, body);
}

export function redeemCode(purpose: CodePurpose, body: CodeConfirmation): Promise<string> {
  return requestToken(`/auth/${purpose}`, body);
}

/** Resolves to the new access token. The server revokes all older ones. */
export function changePassword(body: PasswordChange): Promise<string> {
  return requestToken('/auth/change-password', body);
}

/** Rejects unless `password` is the signed-in account's. */
export async function verifyPassword(password: string): Promise<void> {
  await apiClient.post('/auth/verify-password', { password });
}
