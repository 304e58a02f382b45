// A browser's stack has no gestures, so it is spared the library.
export { Fragment as GestureRoot } from 'react';
