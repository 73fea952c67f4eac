import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { readDesign } from '@pressleaf/core';
import { fileKindsOf } from '@pressleaf/core/api';
import { materialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog } from '@pressleaf/library';
import { SignJWT } from 'jose';
import type { CardProcessor, Checkout, Mail, Mailer, PatternRenderer, PictureRenderer } from '../../src';
import { outlineOf } from '../../src/modules/patterns/domain/design-outline';

/** Starts after the shipped packs' release dates, and ticks at every reading, as a real clock seems to. */
export class TestClock {
  private time = Date.parse('2028-05-10T12:00:00Z');

  now() {
    return this.time++;
  }

  advance(ms: number) {
    this.time += ms;
  }
}

export class Outbox implements Mailer {
  readonly sent: Mail[] = [];
  isDown = false;

  async send(mail: Mail) {
    if (this.isDown) throw new Error('The mail server is down');
    this.sent.push(mail);
  }

  lastTo(email: string) {
    return this.sent.findLast(mail => mail.to === email);
  }

  codeFor(email: string) {
    return this.lastTo(email)?.text.match(/\d{6}/)?.[0] ?? '';
  }
}

export class BillingVendor {
  private readonly keys = generateKeyPairSync('ed25519');
  readonly publicKey = this.keys.publicKey.export({ type: 'spki', format: 'pem' }).toString();

  receipt(userId: string, productId: string, transactionId: string = randomUUID()) {
    const claims = new SignJWT({ sub: userId, jti: transactionId, productId });
    return claims.setProtectedHeader({ alg: 'EdDSA' }).sign(this.keys.privateKey);
  }
}

export const GENUINE = { 'x-signature': 'genuine' };

export class RecordingProcessor implements CardProcessor {
  readonly checkouts: Checkout[] = [];
  readonly closedOrderIds: string[] = [];
  isDown = false;

  async openCheckout(checkout: Checkout) {
    if (this.isDown) throw new Error('The processor is down');
    return `https://checkout.example/${this.checkouts.push(checkout)}`;
  }

  async closeCheckout(orderId: string) {
    if (this.isDown) throw new Error('The processor is down');
    this.closedOrderIds.push(orderId);
  }

  async verifyResult(body: Buffer, headers: IncomingHttpHeaders) {
    return headers['x-signature'] === GENUINE['x-signature'] ? JSON.parse(body.toString()) : null;
  }
}

/** For tests of the rules around patterns. It answers at once, unless told to wait or to fail. */
export class InstantRenderer implements PatternRenderer, PictureRenderer {
  nextFailure?: Error;
  private picturesBegun = 0;
  private gate = Promise.resolve();
  private cutOff?: (reason: Error) => void;

  /** Jobs stop halfway until the returned function is called. */
  hold() {
    let release = () => {};
    this.gate = new Promise((resolve, reject) => {
      release = resolve;
      this.cutOff = reject;
    });
    return release;
  }

  /** Holds the picture that `ask` leads to, and resolves once it is being drawn. */
  async holdPicture(ask: () => void) {
    const [release, before] = [this.hold(), this.picturesBegun];
    ask();
    while (this.picturesBegun === before) await setTimeout(5);
    return release;
  }

  outline: PatternRenderer['outline'] = async (_, document) => outlineOf(document);

  firstReleaseMaterials = () => Promise.reject(new Error('Old patterns need the real workers'));

  pattern: PatternRenderer['pattern'] = async ({ document, paper }, { onProgress }) => {
    onProgress(0.5);
    await this.waitOrFail();
    const design = readDesign(JSON.parse(document));
    return {
      files: { pdf: Buffer.from(`${design.name} on ${paper}`), cutFiles: Buffer.from(`cut files of ${design.name}`) },
      materials: materialsOf(design, bundledCatalog()).lines.map(({ fabricId, yards, buyYards }) => ({
        fabricId,
        yards,
        buyYards,
      })),
    };
  };

  extra: PatternRenderer['extra'] = async ({ extra }) => {
    await this.waitOrFail();
    return Object.fromEntries(fileKindsOf(extra).map(kind => [kind, Buffer.from(extra)]));
  };

  figures: PatternRenderer['figures'] = async () => ({
    status: 'ready',
    pageCount: 1,
    fusibleSheets: 0,
    difficulty: 'Easy',
    fabrics: [],
  });

  private async waitOrFail() {
    await this.gate;
    const failure = this.nextFailure;
    this.nextFailure = undefined;
    if (failure) throw failure;
  }

  picture = async () => {
    this.picturesBegun++;
    await this.gate;
    return Buffer.from('a picture');
  };

  close = async () => {
    this.cutOff?.(new Error('Closed'));
    this.gate = Promise.resolve();
  };
}
