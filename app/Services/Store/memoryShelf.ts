import type { Shelf } from './types';

export const createMemoryShelf = (contents: Record<string, string> = {}): Shelf => {
  const texts = new Map(Object.entries(contents));
  return {
    getString: (key) => texts.get(key),
    getAllKeys: () => [...texts.keys()],
    set: (key, text) => void texts.set(key, text),
    remove: (key) => texts.delete(key),
    clearAll: () => texts.clear(),
  };
};
