export const announce = (text: string): void => {
  document.getElementById('announcer')!.textContent = text;
};
