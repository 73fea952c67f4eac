import { isOffQuilt, measureQuilt, placedPieces, type Design } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { patternStrings } from '../../strings/patterns';
import Notice from '../common/Notice';
import QuiltCard from '../common/QuiltCard';
import QuiltPicture from '../quilt/QuiltPicture';

function DesignPreview({ design }: { readonly design: Design }): ReactElement {
  const strays = placedPieces(design, useCatalog()).filter(placed => isOffQuilt(design, placed));
  return (
    <>
      {strays.length > 0 && (
        <Notice
          tint="danger"
          title={patternStrings.offQuilt.title(strays.length)}
          message={patternStrings.offQuilt.message([...new Set(strays.map(({ motif }) => motif.title))])}
        />
      )}
      <QuiltCard
        short
        name={design.name}
        facts={measureQuilt(design)}
        picture={({ width, height }) => <QuiltPicture design={design} maxWidth={width} maxHeight={height} />}
      />
    </>
  );
}

export default memo(DesignPreview);
