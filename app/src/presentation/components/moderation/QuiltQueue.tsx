import type { ReportedQuilt } from '@pressleaf/core/api';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { privatePicture } from '../../../data/api/client';
import { reviewQueues } from '../../../data/api/moderation';
import { usePages } from '../../hooks/usePages';
import { galleryStrings } from '../../strings/gallery';
import { moderationStrings } from '../../strings/moderation';
import { space } from '../../theme';
import Badge from '../common/basics/Badge';
import PagedList from '../common/cards/PagedList';
import QuiltCard from '../common/cards/QuiltCard';
import Section from '../common/layout/Section';
import EmptyState from '../common/status/EmptyState';
import ReviewButtons from './ReviewButtons';

function QuiltReview({ quilt }: { readonly quilt: ReportedQuilt }): ReactElement {
  const { id, title, authorId, authorHandle, pictureUrl, reasons, isHidden } = quilt;
  return (
    <Section title={title} hint={galleryStrings.by(authorHandle)}>
      <View style={styles.badges}>
        <Badge tint="danger" label={moderationStrings.reports(reasons.length, isHidden)} />
        {[...new Set(reasons)].map(reason => (
          <Badge key={reason} label={moderationStrings.reasons[reason]} />
        ))}
      </View>
      <QuiltCard name={title} facts={quilt} picture={privatePicture(pictureUrl)} />
      <ReviewButtons queue="quilts" id={id} subject={title} authorId={authorId} authorHandle={authorHandle} />
    </Section>
  );
}

export default function QuiltQueue(): ReactElement {
  const pages = usePages(reviewQueues.quilts);
  return (
    <PagedList pages={pages} empty={<EmptyState icon={ShieldCheck} {...moderationStrings.empty.quilts} />}>
      {quilts => quilts.map(quilt => <QuiltReview key={quilt.id} quilt={quilt} />)}
    </PagedList>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
