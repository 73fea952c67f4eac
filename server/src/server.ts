import 'reflect-metadata';
import type { IncomingMessage } from 'node:http';
import { ConsoleLogger, Logger, type LogLevel } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { OrderFollowUp } from './modules/kits/application/order-follow-up';
import { PAYMENT_RESULT_PATH } from './modules/kits/domain/card-processor';
import { PatternQueue } from './modules/patterns/application/pattern-queue';
import { serviceProviders, type Services } from './services';
import { BODY_LIMIT_MB, ErrorFilter } from './shared/http/error.filter';
import { listen, stopListening } from './shared/http/listening';
import { noStore } from './shared/http/replies';
import { requestLog, RunningHandlers } from './shared/http/request-tracking';
import { serveOpenApi } from './shared/http/schemas';
import { openStorage, storageProviders } from './storage';

export interface RunningServer {
  readonly app: NestExpressApplication;
  readonly url: string;
  /** Lets requests finish, and leaves unfinished patterns queued for the next start. */
  close(): Promise<void>;
}

const jsonLogger = (from: LogLevel): ConsoleLogger => new ConsoleLogger({ json: true, logLevels: [from] });

function setUpHttp(app: NestExpressApplication, { config }: Services, handlers: RunningHandlers): void {
  app.set('trust proxy', config.TRUSTED_PROXIES ?? 'loopback');
  // Replies are never cached, so an ETag would be of no use.
  app.disable('etag');
  app.use(requestLog, noStore);
  // Pictures are shown on other sites, and HTTPS is the proxy's job.
  app.use(
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  app.use(compression());
  // The card processor signs the exact bytes that it posts, so they must reach the route unparsed.
  app.useBodyParser('raw', { type: (request: IncomingMessage) => request.url?.split('?')[0] === PAYMENT_RESULT_PATH });
  app.useBodyParser('raw', { type: 'application/json', limit: `${BODY_LIMIT_MB}mb` });
  app.useGlobalInterceptors(handlers);
  app.useGlobalFilters(new ErrorFilter(handlers));
  serveOpenApi(app);
}

/** `prepare` lets an entry point add middleware or routes of its own, ahead of the API's. */
export async function startServer(
  services: Services,
  prepare?: (app: NestExpressApplication) => void | Promise<void>,
): Promise<RunningServer> {
  const { config, patternRenderer, pictureRenderer, saveChecker, svgImporter } = services;
  const storage = await openStorage(config.DATA_DIR);
  const module = AppModule.with([...serviceProviders(services), ...storageProviders(storage)]);
  const options = { logger: jsonLogger('warn'), bodyParser: false, abortOnError: false };
  const handlers = new RunningHandlers();
  const app = await NestFactory.create<NestExpressApplication>(module, options);
  const queue = app.get(PatternQueue);
  const orders = app.get(OrderFollowUp);

  async function close(): Promise<void> {
    await stopListening(app, handlers);
    const workers = [patternRenderer, pictureRenderer, saveChecker, svgImporter];
    await Promise.all([queue.stop(), orders.stop(), ...workers.map(each => each.close())]);
    await storage.database.close();
  }

  try {
    await prepare?.(app);
    setUpHttp(app, services, handlers);
    const url = await listen(app, config);
    Logger.overrideLogger(jsonLogger(config.LOG_LEVEL));
    // Only once the port is ours: a second server started by mistake must not take over the first one's jobs.
    await queue.start();
    orders.start();
    return { app, url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
