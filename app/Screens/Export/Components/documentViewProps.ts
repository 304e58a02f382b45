export interface DocumentViewProps {
  html: string;
  title: string;
}
