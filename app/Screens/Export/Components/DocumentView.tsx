import type { FC } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from './documentViewProps';

export const DocumentView: FC<DocumentViewProps> = ({ html, title }) => (
  <WebView
    source={{ html }}
    accessibilityLabel={title}
    javaScriptEnabled={false}
    nestedScrollEnabled
  />
);
