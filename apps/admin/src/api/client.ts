import { createApiClient, NetworkError, parseApiError } from '@combat/contract';

import { getActivityHeaders } from './user-activity';

const TOKEN_KEY = 'console-token';

export function getToken(): string | undefined {
  return localStorage.getItem(TOKEN_KEY) ?? undefined;
}

export function saveToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
}

export function clearToken(): void {
  localStorage.removeItem(TOKEN_KEY);
}

export const api = createApiClient({ baseUrl: '', getToken, getHeaders: getActivityHeaders });

/** Posts `file` as the request body, and returns the JSON response. */
export async function uploadFile<Result>(path: string, file: Blob): Promise<Result> {
  const response = await fetchAsStaff(path, {
    method: 'POST',
    body: file.slice(0, file.size, 'application/octet-stream'),
  });
  return (await response.json()) as Result;
}

export async function downloadFile(path: string, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetchAsStaff(path)).blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

async function fetchAsStaff(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(path, {
    ...init,
    headers: { authorization: `Bearer ${getToken()}` },
  }).catch((cause: unknown) => {
    throw new NetworkError(`The request for ${path} received no response`, { cause });
  });
  if (response.ok) return response;
  throw parseApiError(response.status, await response.json().catch(() => undefined));
}
