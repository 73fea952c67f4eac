import type { Design } from '@pressleaf/core';
import { outgoingFile, services, type Outcome } from '../../domain/services';
import { picturesFolder } from './records';

/** The file stays for as long as the design does: on Android the sheet answers before the chosen app has read it. */
export async function sharePicture({ id, name }: Design, pngBase64: string): Promise<Outcome> {
  const file = `${picturesFolder(id)}/shared.png`;
  await services().files.writeBase64(file, pngBase64);
  return services().share.shareFile(outgoingFile(file, 'png', name));
}
