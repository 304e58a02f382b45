import { type FC, type PropsWithChildren, useDeferredValue } from 'react';

/** For what lies below the fold, so that the first frame does not wait for it. */
export const AfterFirstFrame: FC<PropsWithChildren> = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
