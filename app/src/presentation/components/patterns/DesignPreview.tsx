import { measureQuilt, type Design } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import QuiltCard from '../common/cards/QuiltCard';
import QuiltPicture from '../quilt/QuiltPicture';
import DesignWarnings from './DesignWarnings';

function DesignPreview({ design }: { readonly design: Design }): ReactElement {
  return (
    <>
      <DesignWarnings design={design} />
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
