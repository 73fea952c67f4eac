import type { Provider } from '@nestjs/common';
import { workerSaveChecker } from './modules/designs/application/worker-save-checker';
import { SaveChecker } from './modules/designs/domain/checked-save';
import { CardProcessor } from './modules/kits/domain/card-processor';
import { workerPatternRenderer } from './modules/patterns/application/worker-pattern-renderer';
import { PatternRenderer } from './modules/patterns/domain/pattern-renderer';
import { PictureRenderer, workerPictureRenderer } from './modules/pictures/application/picture-renderer';
import { SvgImporter, workerSvgImporter } from './modules/shelves/application/svg-importer';
import { ReceiptVerifier, signedReceipts } from './modules/store/domain/receipt-verifier';
import { CONFIG, type Config } from './shared/config';
import { Mailer, smtpMailer } from './shared/mailer';
import { Clock, systemClock } from './shared/time';

/** All that the server takes from outside. An entry point hands them in. */
export interface Services {
  readonly config: Config;
  readonly clock: Clock;
  readonly mailer: Mailer;
  /** With none, gems and passes cannot be bought. */
  readonly receipts: ReceiptVerifier | null;
  /** With none, kits are priced but cannot be ordered. */
  readonly cardProcessor: CardProcessor | null;
  readonly patternRenderer: PatternRenderer;
  readonly pictureRenderer: PictureRenderer;
  readonly saveChecker: SaveChecker;
  readonly svgImporter: SvgImporter;
}

export const productionServices = (config: Config): Services => ({
  config,
  clock: systemClock,
  mailer: smtpMailer(config),
  receipts: config.RECEIPT_PUBLIC_KEY ? signedReceipts(config.RECEIPT_PUBLIC_KEY) : null,
  cardProcessor: null,
  patternRenderer: workerPatternRenderer(config),
  pictureRenderer: workerPictureRenderer(config),
  saveChecker: workerSaveChecker(),
  svgImporter: workerSvgImporter(config),
});

export const serviceProviders = (services: Services): Provider[] => [
  { provide: CONFIG, useValue: services.config },
  { provide: Clock, useValue: services.clock },
  { provide: Mailer, useValue: services.mailer },
  { provide: ReceiptVerifier, useValue: services.receipts },
  { provide: CardProcessor, useValue: services.cardProcessor },
  { provide: PatternRenderer, useValue: services.patternRenderer },
  { provide: PictureRenderer, useValue: services.pictureRenderer },
  { provide: SaveChecker, useValue: services.saveChecker },
  { provide: SvgImporter, useValue: services.svgImporter },
];
