// What the pattern generator and the server use. It loads neither the drawing kit nor any motif source.
export { bundledCatalog, catalogWith, serverCatalog, type ArtCatalog } from './catalog/artCatalog';
export { publisherDesignFiles, publisherDesigns } from './catalog/designs';
export { geometryFingerprint } from './catalog/fingerprint';
export { motifSvg, svgUrlOf } from './catalog/motifSvg';
export {
  packDetailsSchema,
  readMotifs,
  readPack,
  SHIPPED_SUFFIX,
  shippedEditions,
  shippedPack,
  shippedPacks,
  type Pack,
} from './catalog/packs';
export { failCommand, userPath } from './commandLine';
export { messageOf } from './messageOf';
export { BatikPainter } from './paint/BatikPainter';
export { motifThumbnail } from './paint/motifPicture';
export { paintQuilt, pixelsPerInchOf } from './paint/quiltPicture';
export { PARTIAL_SUFFIX, writeWhole } from './writeWhole';
