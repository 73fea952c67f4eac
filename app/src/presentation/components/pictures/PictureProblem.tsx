import { LimitError } from '@pressleaf/core';
import { useEffect, type ReactElement } from 'react';
import { PictureError, reportError } from '../../../domain/services';
import { commonStrings } from '../../strings/common';
import { pictureStrings } from '../../strings/photo';
import Notice from '../common/status/Notice';

/** Says why a picture could not be used. With no error it shows nothing. */
export default function PictureProblem({ error }: { readonly error: unknown }): ReactElement | null {
  useEffect(() => {
    if (error && !(error instanceof PictureError || error instanceof LimitError)) reportError(error);
  }, [error]);
  if (!error) return null;
  if (error instanceof PictureError) return <Notice tint="danger" {...pictureStrings.problems[error.problem]} />;
  return <Notice tint="danger" message={error instanceof LimitError ? error.message : commonStrings.failure.message} />;
}
