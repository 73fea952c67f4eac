import type { VideoViewProps } from '@pressleaf/app/src/domain/services';
import type { ReactElement } from 'react';

export default function VideoView({ url, title, onError }: VideoViewProps): ReactElement {
  return (
    <video
      aria-label={title}
      src={url}
      autoPlay
      controls
      playsInline
      onError={event => onError(event.currentTarget.error)}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
