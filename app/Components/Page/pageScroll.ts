import { createProvidedContext } from '@Contexts/providedContext';
import type { RefObject } from 'react';
import type { Animated, View } from 'react-native';

export interface PageScroll {
  offset: Animated.Value;
  /** Scrolls until the point `y` below the top of this view is at the top of the page. */
  reveal(view: RefObject<View | null>, y: number): void;
}

export const [PageScrollContext, usePageScroll] = createProvidedContext<PageScroll>('Page');
