import type { Pattern, PatternRequest } from '@pressleaf/core/api';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { account } from '../../../data/account/account';
import { isRefusal } from '../../../data/api/errors';
import { newId } from '../../../data/newId';
import { requestPattern, whenMade } from '../../../data/patterns/making';
import { currentUser } from '../../../data/session/sessionState';

export interface PatternMaking {
  readonly start: () => void;
  readonly working: boolean;
  /** Null until the server has taken the request. */
  readonly inFlight: Pattern | null;
  /** One that the server tried, and could not make. */
  readonly failed: Pattern | null;
  readonly error: unknown;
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
    mutationFn: async () => {
      watching.current?.abort();
      const { signal } = (watching.current = new AbortController());
      setInFlight(null);
      return whenMade(await requestPattern(await prepare()), { onProgress: setInFlight, signal });
    },
    onSuccess: () => void queryClient.prefetchQuery(account),
  });

  const showViewer = (patternId: string): void =>
    navigation.dispatch(state => {
      const viewer = { key: newId(), name: 'PatternViewer', params: { patternId } };
      return CommonActions.reset({ ...state, routes: state.routes.map(route => (route.key === key ? viewer : route)) });
    });

  function start(): void {
    if (!currentUser()) return navigation.navigate('SignIn', { reason: 'pattern' });
    return making.mutate(undefined, {
      onSuccess: pattern => pattern.status === 'ready' && showViewer(pattern.id),
      onError: error => isRefusal(error, 'no_gems') && navigation.navigate('Store', { forPattern: true }),
    });
  }

  return {
    start,
    working: making.isPending,
    inFlight,
    failed: making.data?.status === 'failed' ? making.data : null,
    error: isRefusal(making.error, 'no_gems', 'signed_out') ? null : making.error,
  };
}
