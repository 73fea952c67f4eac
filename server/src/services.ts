import type { Provider } from '@nestjs/common';
import { workerSaveChecker } from './modules/designs/application/worker-save-checker';
import { SaveChecker } from './modules/designs/domain/checked-save';
import { CardProcessor } from './modules/kits/domain/card-processor';
import { ReceiptVerifier, signedReceipts } from './modules/store/domain/receipt-verifier';
import { CONFIG, type Config } from './shared/config';
import { Mailer, smtpMailer } from './shared/mailer';
import { Renderer } from './shared/rendering/renderer';
import { workerRenderer } from './shared/rendering/worker-renderer';
import { Clock, systemClock } from './shared/time';

/** All that the server takes from outside. An entry point hands them in. */
export interface Services {
  readonly config: Config;
  readonly clock: Clock;
  readonly mailer: Mailer;
  readonly receipts: ReceiptVerifier;
  /** With none, kits are priced but cannot be ordered. */
  readonly cardProcessor: CardProcessor | null;
  readonly renderer: Renderer;
  readonly saveChecker: SaveChecker;
}

export const productionServices = (config: Config): Services => ({
  config,
  clock: systemClock,
  mailer: smtpMailer(config),
  receipts: signedReceipts(config.RECEIPT_PUBLIC_KEY),
  cardProcessor: null,
  renderer: workerRenderer(config),
  saveChecker: workerSaveChecker(),
});

export const serviceProviders = (services: Services): Provider[] => [
  { provide: CONFIG, useValue: services.config },
  { provide: Clock, useValue: services.clock },
  { provide: Mailer, useValue: services.mailer },
  { provide: ReceiptVerifier, useValue: services.receipts },
  { provide: CardProcessor, useValue: services.cardProcessor },
  { provide: Renderer, useValue: services.renderer },
  { provide: SaveChecker, useValue: services.saveChecker },
];
