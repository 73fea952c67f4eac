import type { ReactElement } from 'react';
import { blockedQuilters } from '../../../data/api/gallery';
import Screen from '../../components/common/layout/Screen';
import { galleryActions } from '../../components/gallery/galleryActions';
import QuilterList from '../../components/gallery/QuilterList';
import { galleryStrings } from '../../strings/gallery';

export default function BlockedQuiltersScreen(): ReactElement {
  const { title, empty } = galleryStrings.blocked;
  return (
    <Screen title={title} scroll>
      <QuilterList source={blockedQuilters} empty={empty} actionFor={galleryActions.unblock} />
    </Screen>
  );
}
