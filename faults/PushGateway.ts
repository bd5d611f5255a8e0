import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

interface PushBatch {
  tokens: string[];
  body: string;
}

/** A push gateway that records every batch. */
export class PushGateway {
  readonly batches: PushBatch[] = [];
  /** A batch with this body gets no response, which keeps the worker in the middle of sending it. */
  unansweredBody?: string;

  async start(port: number): Promise<void> {
    const server = createServer((request, response) => void this.handleRequest(request, response));
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const batch = (await json(request)) as PushBatch;
    this.batches.push(batch);
    if (batch.body === this.unansweredBody) return;
    response.end(JSON.stringify({ recipients: batch.tokens.length, delivered: batch.tokens.length }));
  }
}
