import type { FC } from 'react';

import type { DocumentViewProps } from './documentViewProps';

export const DocumentView: FC<DocumentViewProps> = ({ html, title }) => (
  <iframe title={title} srcDoc={html} style={{ flex: 1, border: 0 }} />
);
