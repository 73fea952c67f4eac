import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Controller, Get, Inject, Module } from '@nestjs/common';
import { contactSchema, type Contact, type LegalPage } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../shared/config';
import { Open } from '../../shared/http/access';
import { renderPage } from '../../shared/http/replies';
import { Returns, ReturnsFile } from '../../shared/http/schemas';

/** The pages and the contact address that the app stores require. */
@Controller()
@Open()
class LegalController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('contact')
  @Returns(contactSchema)
  contact(): Contact {
    const { CONTACT_EMAIL, MAIL_FROM } = this.config;
    return { email: CONTACT_EMAIL ?? /<(.+)>/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM };
  }

  @Get('terms')
  @ReturnsFile('text/html')
  terms(): Promise<string> {
    return this.page('terms');
  }

  @Get('privacy')
  @ReturnsFile('text/html')
  privacy(): Promise<string> {
    return this.page('privacy');
  }

  @Get('delete-account')
  @ReturnsFile('text/html')
  deleteAccount(): Promise<string> {
    return this.page('delete-account');
  }

  /** The publisher's own file if there is one, or else the page that ships with the server. */
  private async page(name: LegalPage): Promise<string> {
    const { LEGAL_PAGES_DIR, ACCOUNT_STORAGE_MB } = this.config;
    const replacement = LEGAL_PAGES_DIR && join(LEGAL_PAGES_DIR, `${name}.html`);
    if (replacement && existsSync(replacement)) return readFile(replacement, 'utf8');
    return renderPage(name, { ...this.contact(), storageMb: ACCOUNT_STORAGE_MB });
  }
}

@Module({ controllers: [LegalController] })
export class LegalModule {}
