import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import * as v from 'valibot';

import { UpstreamFailure } from './failure';

export interface UpstreamResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  readonly text: string;
}

const PRODUCT = 'WindChillWeather/1.0';

/** After decompression. The largest real answers, alerts with their outlines, are a few hundred kB. */
const MAX_BODY_BYTES = 4_000_000;

/** An ISO time with its offset, as epoch milliseconds. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());

export function userAgentFor(contact: string | undefined): string {
  return contact ? `${PRODUCT} (${contact})` : PRODUCT;
}

async function readBytes(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_BODY_BYTES) throw new UpstreamFailure('malformed', response.status);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function get(
  url: URL,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<UpstreamResponse> {
  try {
    const response = await fetch(url, { headers, signal });
    const bytes = await readBytes(response);
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      get text() {
        return bytes.toString();
      },
    };
  } catch (error) {
    if (error instanceof UpstreamFailure) throw error;
    throw new UpstreamFailure(signal.aborted ? 'timeout' : 'unreachable');
  }
}

export function retryAfterMs({ headers }: UpstreamResponse): number | undefined {
  const askedMs = Number(headers.get('retry-after')) * 1000;
  return askedMs > 0 ? askedMs : undefined;
}

/** What a response that is no success means. */
export function failureOf(response: UpstreamResponse): UpstreamFailure {
  const { status } = response;
  if (status === 422) return new UpstreamFailure('no_data', status);
  if (status !== 429) return new UpstreamFailure(status >= 500 ? 'server_error' : 'refused', status);
  return new UpstreamFailure('throttled', status, retryAfterMs(response) ?? MINUTE_MS);
}

/** The body of a successful response, if it has the expected shape. */
export function bodyOf<Body>(response: UpstreamResponse, schema: v.GenericSchema<unknown, Body>): Body {
  if (response.status >= 300) throw failureOf(response);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), response.text, { abortEarly: true });
  if (!result.success) throw new UpstreamFailure('malformed', response.status);
  return result.output;
}
