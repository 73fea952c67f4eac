import type { TracePhoto } from '../../domain/editor/tracePhoto';
import { services, type Picture } from '../../domain/services';
import { newId } from '../newId';
import type { DesignStore } from './DesignStore';
import { picturesFolder } from './records';

/** Gives the file's name. It is among the design's own pictures, so it is erased with the design. */
export async function keepTraceFile(designId: string, picture: Picture): Promise<string> {
  const file = `${picturesFolder(designId)}/${newId()}.photo`;
  await services().pictures.keep(picture, file);
  return file;
}

/** A photo that was replaced or removed loses its file, but only once no stored summary names it. */
export async function saveTracePhoto(designs: DesignStore, designId: string, tracePhoto?: TracePhoto): Promise<void> {
  const earlier = designs.summary(designId)?.tracePhoto?.file;
  designs.amend(designId, { tracePhoto });
  if (earlier && earlier !== tracePhoto?.file && (await designs.flush())) await services().files.remove(earlier);
}
