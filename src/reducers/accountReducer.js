const SIGNED_OUT_STATE = { id: null, email: null, signOutReason: null, previousEmail: null };

/** A store belongs to one sign-in, so its account is preloaded and never changes. */
export const accountReducer = (state = SIGNED_OUT_STATE) => state;
