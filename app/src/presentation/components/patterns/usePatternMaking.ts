import type { Pattern, PatternRequest } from '@pressleaf/core/api';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { account } from '../../../data/account/account';
import { isRefusal } from '../../../data/api/errors';
import { newId } from '../../../data/newId';
import { patternQuote, requestPattern, whenMade } from '../../../data/patterns/making';
import { currentUser } from '../../../data/session/sessionState';
import { showToast } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';
import { PAPER_SCOPE } from '../account/PaperRow';

export interface PatternMaking {
  readonly start: (shownAsFree: boolean) => void;
  readonly working: boolean;
  /** Null until the server has taken the request. */
  readonly inFlight: Pattern | null;
  /** One that the server tried, and could not make. */
  readonly failed: Pattern | null;
  /** Nothing was made, because it was shown as free and has come to cost a gem. */
  readonly noLongerFree: boolean;
  readonly error: unknown;
}

async function costsAGem(request: PatternRequest): Promise<boolean> {
  const quilt =
    'galleryId' in request
      ? { galleryId: request.galleryId }
      : { designId: request.designId, designVersion: request.designVersion };
  return (await patternQuote(quilt).queryFn()).cost === 'gem';
}

/** A version is submitted once, so asking again can come to nothing. */
function tellOfSubmission({ storeReview }: Pattern): void {
  if (storeReview === 'pending') showToast(patternStrings.submission.waiting, 'success');
  else showToast(patternStrings.submission.repeated);
}

/** Leads a guest to sign-in and someone without gems to the Store. A finished pattern takes this screen's place. */
export function usePatternMaking(prepare: () => Promise<PatternRequest>): PatternMaking {
  const navigation = useNavigation();
  const { key } = useRoute();
  const queryClient = useQueryClient();
  const [inFlight, setInFlight] = useState<Pattern | null>(null);
  const watching = useRef<AbortController>(null);
  useEffect(() => () => watching.current?.abort(), []);

  const making = useMutation({
    scope: PAPER_SCOPE,
    mutationFn: async (shownAsFree: boolean): Promise<Pattern | null> => {
      watching.current?.abort();
      const { signal } = (watching.current = new AbortController());
      setInFlight(null);
      const request = await prepare();
      if (shownAsFree && (await costsAGem(request))) return null;
      const pattern = await whenMade(await requestPattern(request), { onProgress: setInFlight, signal });
      if (pattern.status === 'ready' && 'submitToStore' in request && request.submitToStore) tellOfSubmission(pattern);
      return pattern;
    },
    onSuccess: () => void queryClient.prefetchQuery(account),
  });

  const showViewer = (patternId: string): void =>
    navigation.dispatch(state => {
      const viewer = { key: newId(), name: 'PatternViewer', params: { patternId } };
      return CommonActions.reset({ ...state, routes: state.routes.map(route => (route.key === key ? viewer : route)) });
    });

  function start(shownAsFree: boolean): void {
    if (!currentUser()) return navigation.navigate('SignIn', { reason: 'pattern' });
    return making.mutate(shownAsFree, {
      onSuccess: pattern => pattern?.status === 'ready' && showViewer(pattern.id),
      onError: error => isRefusal(error, 'no_gems') && navigation.navigate('Store', { forPattern: true }),
    });
  }

  return {
    start,
    working: making.isPending,
    inFlight,
    failed: making.data?.status === 'failed' ? making.data : null,
    noLongerFree: making.data === null,
    error: isRefusal(making.error, 'no_gems', 'signed_out') ? null : making.error,
  };
}
