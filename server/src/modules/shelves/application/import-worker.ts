import type { MotifImport } from '@pressleaf/core/api';
import { catalogWith } from '@pressleaf/library';
import { importUpload } from '@pressleaf/library/import';
import { serveOneTask } from '../../../shared/limited-process';

export interface ImportTask {
  readonly catalogDir: string;
  readonly upload: MotifImport;
}

serveOneTask(({ catalogDir, upload }: ImportTask) => importUpload(upload, catalogWith(catalogDir).fabrics));
