// What another entry point needs to start the server with services of its own.
export { SessionsService } from './modules/auth/application/sessions.service';
export { FabricsService } from './modules/catalog/application/fabrics.service';
export type { CardProcessor, Checkout, PaymentResult } from './modules/kits/domain/card-processor';
export type { PatternRenderer } from './modules/patterns/domain/pattern-renderer';
export type { PictureRenderer } from './modules/pictures/application/picture-renderer';
export type { Purchase, ReceiptVerifier } from './modules/store/domain/receipt-verifier';
export { UsersService } from './modules/users/application/users.service';
export { startServer, type RunningServer } from './server';
export { productionServices, type Services } from './services';
export { readConfig, type Config, type Settings } from './shared/config';
export { Database } from './shared/database/database';
export { found } from './shared/errors';
export { closeOnSignal, exitWithError } from './shared/exit';
export { parseInput } from './shared/http/input';
export type { Mail, Mailer } from './shared/mailer';
export { systemClock } from './shared/time';
export { openStorage } from './storage';
