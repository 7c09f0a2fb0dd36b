import { hash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

const MIN_COMPRESSED_BYTES = 1024;

interface Representation {
  /** Alternating names and values, the cheapest form for `writeHead`. */
  headers: string[];
  body: Buffer;
}

/** A response that is serialized once and compressed at most once. */
export class CachedResponse {
  readonly etag: string;
  private readonly validationHeaders: string[];
  private readonly identity: Representation;
  private gzip: Representation | undefined;

  constructor(
    text: string,
    private readonly contentType: string,
  ) {
    this.etag = `W/"${hash('sha1', text, 'base64url')}"`;
    this.validationHeaders = [
      'etag',
      this.etag,
      'cache-control',
      'public, no-cache',
      'vary',
      'accept-encoding',
    ];
    this.identity = this.createRepresentation(Buffer.from(text));
  }

  get byteLength(): number {
    return this.identity.body.length;
  }

  send(request: IncomingMessage, response: ServerResponse): void {
    if (request.headers['if-none-match'] === this.etag) {
      response.writeHead(304, this.validationHeaders).end();
      return;
    }
    const useGzip =
      this.byteLength >= MIN_COMPRESSED_BYTES &&
      request.headers['accept-encoding']?.includes('gzip');
    const { headers, body } = useGzip
      ? (this.gzip ??= this.createRepresentation(gzipSync(this.identity.body), [
          'content-encoding',
          'gzip',
        ]))
      : this.identity;
    response.writeHead(200, headers).end(body);
  }

  private createRepresentation(body: Buffer, encodingHeaders: string[] = []): Representation {
    const contentHeaders = {
      'content-type': this.contentType,
      'content-length': String(body.length),
      'x-content-type-options': 'nosniff',
    };
    return {
      body,
      headers: [
        ...Object.entries(contentHeaders).flat(),
        ...encodingHeaders,
        ...this.validationHeaders,
      ],
    };
  }
}
