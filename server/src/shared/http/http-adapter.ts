import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express, RequestHandler } from 'express';
import type { RunningHandlers } from './running-handlers';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

export class HttpAdapter extends ExpressAdapter {
  /** Handlers are counted here because an interceptor starts only after the guards, and slows every request. */
  constructor(handlers: RunningHandlers) {
    super();
    const express = this.getInstance<Express>();
    for (const method of METHODS) {
      this[method] = (...route: unknown[]) => {
        const [path, handler] = route as [string, RequestHandler];
        return express[method](path, (request, response, next) => handlers.run(() => handler(request, response, next)));
      };
    }
  }

  /**
   * Express swaps the prototype of each request and response for its own, which slows every later use of them. Here
   * Node makes them with that prototype to begin with.
   */
  override initHttpServer(): void {
    class Request extends IncomingMessage {}
    class Response<Incoming extends IncomingMessage> extends ServerResponse<Incoming> {}
    const express = this.getInstance<Express>();
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(Response.prototype, express.response);
    this.setHttpServer(createServer({ IncomingMessage: Request, ServerResponse: Response }, express));
  }
}
