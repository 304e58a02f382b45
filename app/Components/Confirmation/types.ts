/** Asks for as long as it is rendered. Either answer closes it. */
export interface ConfirmationProps {
  title: string;
  body: string;
  /** Names the destructive answer. */
  action: string;
  onConfirm: () => void;
  onClose: () => void;
}
