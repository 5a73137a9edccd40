import axios from 'axios';

export interface Outgoing {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. */
  path: string;
  query?: Record<string, string | undefined>;
  /** Sent as JSON, unless it is `FormData`. */
  body?: unknown;

  token?: string;
  timeoutMs: number;
  signal?: AbortSignal;
  onUpload?: (fraction: number) => void;
  onDownload?: (bytes: number) => void;
}

export interface Incoming {
  status: number;
  text: string;
}

/** Carries one request. Rejects only when no whole reply came. */
export type Transport = (request: Outgoing) => Promise<Incoming>;

export function httpTransport(serverUrl: string): Transport {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    responseType: 'text',
    validateStatus: null,
  });
  return async ({ body, token, onUpload, onDownload, ...call }) => {
    const { status, data } = await http.request<string>({
      method: call.method,
      url: call.path,
      params: call.query,
      data: body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Without it axios labels a phone's form as URL-encoded.
        ...(body instanceof FormData && {
          'Content-Type': 'multipart/form-data',
        }),
      },

      timeout: call.timeoutMs,
      signal: call.signal,
      onUploadProgress: onUpload && (event => onUpload(event.progress ?? 0)),
      onDownloadProgress: onDownload && (event => onDownload(event.loaded)),
    });
    return { status, text: data };
  };
}
