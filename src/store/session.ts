import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_BIOMETRIC_ATTEMPTS = 3;

export type SignOutReason = 'manual' | 'revoked' | 'unlockFailed';

type SessionState = {
  failedUnlockCount: number;
  signOutReason: null | SignOutReason;
  status: 'enrolling' | 'locked' | 'signedOut' | 'starting' | 'unlocked';
};

const initialState: SessionState = {
  failedUnlockCount: 0,
  signOutReason: null,
  status: 'starting',
};

export const sessionSlice = createSlice({
  initialState,
  name: 'session',
  reducers: {
    lock: (): SessionState => ({ ...initialState, status: 'locked' }),
    recordFailedUnlock(state) {
      state.failedUnlockCount += 1;
    },
    signOut: (_, { payload }: PayloadAction<null | SignOutReason>): SessionState => ({
      ...initialState,
      signOutReason: payload,
      status: 'signedOut',
    }),
    startEnrolment: (): SessionState => ({ ...initialState, status: 'enrolling' }),
    unlock: (): SessionState => ({ ...initialState, status: 'unlocked' }),
  },
  selectors: {
    selectIsPasscodeOffered: (state) => state.failedUnlockCount >= MAX_BIOMETRIC_ATTEMPTS,
  },
});

export const sessionActions = sessionSlice.actions;
export const { selectIsPasscodeOffered } = sessionSlice.selectors;
