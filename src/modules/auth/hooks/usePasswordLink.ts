import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { checkPasswordLinkCall, type LinkHolder } from '../../../../domain/auth/contracts';
import { callServer } from '../../../common/api/callServer';
import { announce } from '../../../common/ui';
import { endSession, signIn } from '../services/session';

type Stage = 'open' | 'signingIn' | 'finished';

/** Signing in swaps the navigator, which opens the link's address again, so this outlives both. */
const useSpentLink = create<{ token: string | null; stage: Stage }>(() => ({
  token: null,
  stage: 'open',
}));

interface PasswordLink {
  stage: Stage;
  holder: UseQueryResult<LinkHolder>;
  /** Signs the holder in, once their password is set, in place of whoever is signed in now. */
  enter: (email: string, password: string) => Promise<void>;
}

export function usePasswordLink(token: string): PasswordLink {
  const stage = useSpentLink(spent => (spent.token === token ? spent.stage : 'open'));
  const holder = useQuery({
    queryKey: ['passwordLink', token],
    queryFn: stage === 'open' ? () => callServer(checkPasswordLinkCall, { token }) : skipToken,
    gcTime: 0,
  });

  const enter = async (email: string, password: string): Promise<void> => {
    useSpentLink.setState({ token, stage: 'signingIn' });
    try {
      await endSession();
      await signIn({ email, password });
      announce('Your password is set');
    } catch {
      announce('Your password is set. Sign in to continue');
    }
    useSpentLink.setState({ stage: 'finished' });
  };
  return { stage, holder, enter };
}
