import type { Shelf } from './types';

export const createMemoryShelf = (): Shelf => {
  const texts = new Map<string, string>();
  return {
    getString: (key) => texts.get(key),
    getAllKeys: () => [...texts.keys()],
    set: (key, text) => void texts.set(key, text),
    remove: (key) => texts.delete(key),
    clearAll: () => texts.clear(),
  };
};
