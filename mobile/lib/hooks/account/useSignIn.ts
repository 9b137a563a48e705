import { ACCOUNT_DISABLED, type SignInInput } from '@patrol/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ServerRefusal } from '@/lib/api/errors';
import { defaultServerAddress } from '@/lib/services/device/serverAddress';
import { savedLastServer } from '@/lib/services/phone';
import { useRuntime } from '../data/useRuntime';

interface SignIn {
  signIn: (server: string, typed: SignInInput) => void;
  busy: boolean;
  /** Why the last attempt failed, or why the last user is back at the sign-in. */
  problem: string | null;
  lastEmail: string;
  /** The server was restored, and lets in only a supervisor with its code. */
  asksForCode: boolean;
}

const SIGN_IN_MESSAGES = {
  signedIn: null,
  expired: 'Sign in to receive alarms. Your unsent work is kept on this phone.',
  disabled: ACCOUNT_DISABLED,
};

export function useSignIn(): SignIn {
  const { phone } = useRuntime();
  const last = useStore(phone.state, ({ session }) => session);
  const [asksForCode, setAsksForCode] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: ([server, typed]: [string, SignInInput]) => phone.signIn(server, typed),
    onError: (failure) => {
      if (failure instanceof ServerRefusal && failure.code === 'restore_pending')
        setAsksForCode(true);
    },
    gcTime: 0,
  });
  return {
    signIn: (server, typed) => mutate([server, typed]),
    busy: isPending,
    asksForCode,
    problem: error?.message ?? (last && SIGN_IN_MESSAGES[last.signInState]),
    lastEmail: last?.user.email ?? '',
  };
}

/** The address just typed, else the one last signed in to, else the one built in. */
export function useServerAddress(): [string | null, (address: string) => void] {
  const { phone } = useRuntime();
  const [typed, setTyped] = useState<string | null>(null);
  const last = useQuery({
    queryKey: ['lastServer'],
    queryFn: () => phone.device.read(savedLastServer.read),
  });
  return [typed ?? last.data ?? defaultServerAddress(), setTyped];
}
