export const watchHighContrast = (report: (isOn: boolean) => void): (() => void) => {
  const query = matchMedia('(prefers-contrast: more)');
  const onChange = (): void => report(query.matches);
  onChange();
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
};
