import type { Pattern, PatternCost, PatternQuote } from '@pressleaf/core/api';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '../../../data/api/errors';
import { newId } from '../../../data/newId';
import {
  patternQuote,
  requestPattern,
  whenMade,
  type PatternWishes,
  type QuiltChoice,
} from '../../../data/patterns/making';
import { shelvedPattern } from '../../../data/patterns/shelf';
import { useSource } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';
import { PAPER_SCOPE } from '../account/PaperRow';

export interface PatternMaking {
  readonly quote: UseQueryResult<PatternQuote>;
  readonly start: () => void;
  readonly working: boolean;
  /** Null until the server has taken the request. */
  readonly inFlight: Pattern | null;
  /** One that the server tried, and could not make. */
  readonly failed: Pattern | null;
  readonly error: unknown;
  /** Given when the account has too many patterns of some kind, which asking again would not change. */
  readonly openMyPatterns?: () => void;
}

/** A version is submitted once, so asking again can come to nothing. */
function tellOfSubmission({ storeReview }: Pattern): void {
  if (storeReview === 'pending') showToast(patternStrings.submission.waiting, 'success');
  else showToast(patternStrings.submission.repeated);
}

/** For a quilter who left the screen while the pattern was being made. */
function tellOfOutcome({ status, name }: Pattern): void {
  if (status === 'ready') showToast(patternStrings.afterLeaving.ready(name), 'success');
  else showToast(patternStrings.afterLeaving.failed(name), 'error');
}

/** Leads a guest to sign-in and someone without gems to the Store. A finished pattern takes this screen's place. */
export function usePatternMaking(quilt: QuiltChoice, wishes?: PatternWishes): PatternMaking {
  const navigation = useNavigation();
  const { key } = useRoute();
  const queryClient = useQueryClient();
  const user = useUser();
  const [inFlight, setInFlight] = useState<Pattern | null>(null);

  // Only the request waits in line with changes of paper. The watching goes on after the quilter has left.
  const requesting = useMutation({
    scope: PAPER_SCOPE,
    mutationFn: (expectedCost?: PatternCost) => requestPattern(quilt, { ...wishes, expectedCost }),
  });
  const making = useMutation({
    onMutate: () => setInFlight(null),
    mutationFn: async (expectedCost?: PatternCost) => whenMade(await requesting.mutateAsync(expectedCost), setInFlight),
    onSuccess: pattern => {
      if (pattern.status === 'ready' && wishes?.submitToStore) tellOfSubmission(pattern);
      else if (!navigation.isFocused()) tellOfOutcome(pattern);
    },
  });
  const working = making.isPending;

  // A price is never shown from an earlier visit, and holds still while the pattern is being made.
  const quote = useSource(patternQuote(quilt), {
    enabled: user !== null && !working,
    gcTime: 0,
    placeholderData: last => (working ? last : undefined),
  });

  function showViewer(patternId: string): void {
    // An earlier look at this pattern may have found it failed.
    queryClient.removeQueries({ queryKey: shelvedPattern(patternId).queryKey });
    navigation.dispatch(state => {
      const viewer = { key: newId(), name: 'PatternViewer', params: { patternId } };
      return CommonActions.reset({ ...state, routes: state.routes.map(route => (route.key === key ? viewer : route)) });
    });
  }

  function start(): void {
    if (!user) return navigation.navigate('SignIn', { reason: 'pattern' });
    return making.mutate(quote.data?.cost, {
      onSuccess: pattern => pattern.status === 'ready' && showViewer(pattern.id),
      onError: error => isRefusal(error, 'no_gems') && navigation.navigate('Store', { forPattern: true }),
    });
  }

  function openMyPatterns(): void {
    making.reset();
    navigation.navigate('MyPatterns');
  }

  return {
    quote,
    start,
    working,
    inFlight,
    failed: making.data?.status === 'failed' ? making.data : null,
    error: isRefusal(making.error, 'no_gems', 'signed_out') ? null : making.error,
    openMyPatterns: isRefusal(making.error, 'forbidden') ? openMyPatterns : undefined,
  };
}
