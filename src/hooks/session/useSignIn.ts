import { useRef, useState } from 'react';

import { getErrorCode } from '@/domain/errors';

import { useSessionController } from './useSession';

type SignIn = {
  errorCode: string | undefined;
  isPending: boolean;
  retryCode: () => void;
  submitCode: (code: string) => void;
  submitScan: (code: string) => void;
};

export function useSignIn(): SignIn {
  const controller = useSessionController();
  const [errorCode, setErrorCode] = useState<string>();
  const [isPending, setIsPending] = useState(false);
  // Refs, because the scanner reports the next frame before a state update is rendered.
  const isPendingRef = useRef(false);
  const lastCodeRef = useRef('');

  function submitCode(code: string): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    lastCodeRef.current = code;
    setIsPending(true);
    setErrorCode(undefined);
    controller.signIn(code).catch((error: unknown) => {
      setErrorCode(getErrorCode(error));
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return {
    errorCode,
    isPending,
    retryCode: () => submitCode(lastCodeRef.current),
    submitCode,
    submitScan(code) {
      if (code !== lastCodeRef.current) {
        submitCode(code);
      }
    },
  };
}
